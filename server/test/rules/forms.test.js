import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEmptyLeadValues,
  validateFollowUp,
  validateFollowUpCompletion,
  validateLead,
  validatePasswordChange,
} from '@swagat/rules';

test('an empty lead form lacks only the name and the mobile', () => {
  const { errors } = validateLead(createEmptyLeadValues());
  assert.deepEqual(errors, { fullName: 'required', mobile: 'required' });
});

test("a lead's product interest has no duplicates", () => {
  const { values } = validateLead({ productInterest: ['debit_card', 'debit_card'] });
  assert.deepEqual(values.productInterest, ['debit_card']);
});

test('a follow-up may be due in the past', () => {
  assert.deepEqual(validateFollowUp({ dueAt: '2020-01-01T05:30+05:30' }), {
    values: { dueAt: '2020-01-01T00:00:00.000Z', note: '' },
    errors: {},
  });
});

for (const dueAt of ['soon', '0000-01-01T00:00:00Z', '2100-01-01T00:00:00Z']) {
  test(`the due time "${dueAt}" is invalid`, () => {
    assert.deepEqual(validateFollowUp({ dueAt }).errors, { dueAt: 'date_invalid' });
  });
}

test('completing a follow-up requires an outcome', () => {
  assert.deepEqual(validateFollowUpCompletion({ outcome: ' ' }).errors, { outcome: 'required' });
});

test('a next follow-up requires a due time', () => {
  const { errors } = validateFollowUpCompletion({ outcome: 'Met', next: { note: 'Call' } });
  assert.deepEqual(errors, { 'next.dueAt': 'required' });
});

test('a new password must differ from the current one', () => {
  const password = 'long enough password';
  const { errors } = validatePasswordChange({ currentPassword: password, newPassword: password });
  assert.deepEqual(errors, { newPassword: 'password_unchanged' });
});
