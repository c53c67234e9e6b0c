import { getKitIssueError } from '@swagat/rules';
import { createAccountReader } from '../accounts/service.js';
import { ApiError } from '../errors.js';
import { lockOwnRecord, updateRecord } from '../records/queries.js';
import { executeWrite } from '../records/write.js';
import { findAccountKit, lockOwnKit, markKitIssued } from './queries.js';

export function issueKit(context, request) {
  const { caller, params, body } = request;
  const readAccount = createAccountReader(context.keyring, caller, body.accountId);
  return executeWrite(context, request, {
    action: 'instakit.issue',
    async apply(client, now) {
      const kit = await lockOwnKit(client, caller, params.id);
      if (!kit) throw new ApiError('not_found');
      const account = await lockOwnRecord(client, caller, 'accounts', body.accountId);
      if (kit.branchId !== account.branch_id) throw new ApiError('not_found');
      const errorCode = getKitIssueError(kit.status, account.status);
      if (errorCode) throw new ApiError(errorCode);

      const activation = { status: 'active', activated_at: now };
      return [
        await markKitIssued(client, kit, account.id, now),
        await updateRecord(client, 'accounts', account, activation, now),
      ];
    },
    async read(database, changes) {
      const account = await readAccount(database, changes);
      return { instakit: await findAccountKit(database, account.id), account };
    },
  });
}
