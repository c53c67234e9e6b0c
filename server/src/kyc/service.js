import { randomUUID } from 'node:crypto';
import { combineResults, isKycVerified, parseIdNumber, parseOptional } from '@swagat/rules';
import { requireAccount } from '../accounts/service.js';
import { convertToIdNumberColumns } from '../encryption/id-numbers.js';
import { ApiError, requireValidValues } from '../errors.js';
import { assertVersion, lockOwnRecord, updateRecord } from '../records/queries.js';
import { executeWrite } from '../records/write.js';
import { getRetryDelayMs, verifyAttempt } from './attempts.js';
import { reencodePhoto } from './photo.js';
import { findAttemptOutcome, findOpenAttemptId, insertAttempt } from './queries.js';

const RESULT_BY_ATTEMPT_STATUS = {
  open: 'pending',
  expired: 'pending',
  verified: 'verified',
  rejected: 'rejected',
};

function describeAttemptChange(id, account) {
  return { resource: 'kycAttempts', id, agentId: account.agent_id, branchId: account.branch_id };
}

/**
 * Returns `{ attemptId, newAttempt }`. `newAttempt`, as for `verifyAttempt`, is absent when
 * `attemptId` belongs to an earlier request.
 */
async function openAttempt(context, request, { idNumber, photo }) {
  const { keyring, config } = context;
  const { caller, params, body } = request;
  const newAttemptId = randomUUID();
  let newAttempt;
  const attemptId = await executeWrite(context, request, {
    action: 'kyc.request',
    async apply(client, now) {
      const account = await lockOwnRecord(client, caller, 'accounts', params.id);
      if (isKycVerified(account.status)) throw new ApiError('kyc_already_verified');
      if (account.status === 'pending_verification') {
        return [describeAttemptChange(await findOpenAttemptId(client, account.id), account)];
      }
      assertVersion(account, body.version);

      const attempt = {
        id: newAttemptId,
        accountId: account.id,
        agentId: caller.id,
        photoEncrypted: photo && keyring.encrypt(photo, newAttemptId),
        createdAt: now,
      };
      await insertAttempt(client, attempt, getRetryDelayMs(config, 0));
      const columns = {
        status: 'pending_verification',
        kyc_ref: null,
        kyc_reason: null,
        ...(idNumber && convertToIdNumberColumns(keyring, account, idNumber)),
      };
      newAttempt = { ...attempt, account: { ...account, ...columns } };
      return [
        describeAttemptChange(newAttemptId, account),
        await updateRecord(client, 'accounts', account, columns, now),
      ];
    },
    read: (database, [attemptChange]) => attemptChange.id,
  });
  return { attemptId, newAttempt: attemptId === newAttemptId ? newAttempt : undefined };
}

/** Returns `{ result, reason, account }`, with the current state of the attempt and the account. */
export async function requestVerification(context, request) {
  const { pool, keyring } = context;
  const { caller, params, body } = request;
  const { idNumber } = requireValidValues(
    combineResults({ idNumber: parseOptional(parseIdNumber, body.idNumber) }),
  );
  const photo = body.photoBase64 ? await reencodePhoto(body.photoBase64) : null;

  const { attemptId, newAttempt } = await openAttempt(context, request, { idNumber, photo });
  const newOutcome = newAttempt && (await verifyAttempt(context, newAttempt));
  const { status, reason } = newOutcome ?? (await findAttemptOutcome(pool, attemptId));
  const account = await requireAccount(pool, keyring, caller, params.id);
  return { result: RESULT_BY_ATTEMPT_STATUS[status], reason, account };
}
