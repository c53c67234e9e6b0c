import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACCOUNT_STATUSES,
  getKitIssueError,
  getNextLeadStatuses,
  INSTAKIT_STATUSES,
  isAwaitingKyc,
  isKycVerified,
} from '@swagat/rules';

for (const [status, expectedStatuses] of Object.entries({
  new: ['contacted', 'interested', 'lost'],
  contacted: ['new', 'interested', 'lost'],
  interested: ['new', 'contacted', 'lost'],
  lost: ['contacted'],
  converted: [],
})) {
  test(`a ${status} lead can move to [${expectedStatuses}]`, () => {
    assert.deepEqual(getNextLeadStatuses(status), expectedStatuses);
  });
}

test('KYC is awaited in pending_kyc and kyc_failed', () => {
  assert.deepEqual(ACCOUNT_STATUSES.filter(isAwaitingKyc), ['pending_kyc', 'kyc_failed']);
});

test('KYC is verified in kyc_verified and active', () => {
  assert.deepEqual(ACCOUNT_STATUSES.filter(isKycVerified), ['kyc_verified', 'active']);
});

test('only an available kit and a kyc_verified account can be paired', () => {
  const pairs = INSTAKIT_STATUSES.flatMap((kit) =>
    ACCOUNT_STATUSES.map((account) => [kit, account]),
  );
  const allowedPairs = pairs.filter((pair) => getKitIssueError(...pair) === null);
  assert.deepEqual(allowedPairs, [['available', 'kyc_verified']]);
});

test("the kit's status is checked before the account's", () => {
  assert.equal(getKitIssueError('issued', 'pending_kyc'), 'kit_already_issued');
});
