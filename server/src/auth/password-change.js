import { validatePasswordChange } from '@swagat/rules';
import { createValidationError, requireValidValues } from '../errors.js';
import { executeWrite } from '../records/write.js';
import { hashPassword } from './passwords.js';
import { deleteOtherSessions, findAgentByEmail, replacePasswordHash } from './queries.js';
import { listPasswordChangeCounters, verifyPasswordWithinLimits } from './rate-limits.js';
import { describeSessionChange } from './service.js';

function createIncorrectPasswordError() {
  return createValidationError({ currentPassword: 'password_incorrect' });
}

export async function changePassword(context, request) {
  const { caller, body } = request;
  const { currentPassword, newPassword } = requireValidValues(validatePasswordChange(body));
  const currentHash = (await findAgentByEmail(context.pool, caller.email))?.passwordHash;
  const counters = listPasswordChangeCounters(context, caller.email);
  const isCorrect = await verifyPasswordWithinLimits(
    context,
    counters,
    currentHash,
    currentPassword,
  );
  if (!isCorrect) throw createIncorrectPasswordError();

  // Hashing is slow, so it precedes the transaction.
  const newHash = await hashPassword(newPassword);
  return executeWrite(context, request, {
    action: 'agent.change_password',
    async apply(client) {
      const isReplaced = await replacePasswordHash(client, caller.id, { currentHash, newHash });
      if (!isReplaced) throw createIncorrectPasswordError();
      await deleteOtherSessions(client, caller);
      const sessionChange = describeSessionChange(caller);
      return [{ ...sessionChange, resource: 'agents', fields: ['password_hash'] }, sessionChange];
    },
  });
}
