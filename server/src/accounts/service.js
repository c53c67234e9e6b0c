import { combineResults, getBankDate, isAwaitingKyc, validateCustomer } from '@swagat/rules';
import { ApiError, requireValidValues } from '../errors.js';
import { getCurrentRange } from '../records/filters.js';
import { assertVersion, lockOwnRecord, updateRecord } from '../records/queries.js';
import { executeWrite, withWrittenVersion } from '../records/write.js';
import { convertToCustomer, convertToCustomerColumns } from './columns.js';
import { findAccountDetail, queryAccountPage } from './queries.js';

export async function requireAccount(database, keyring, caller, id) {
  const account = await findAccountDetail(database, keyring, caller, id);
  if (!account) throw new ApiError('not_found');
  return account;
}

/** Returns the `read` function of a write whose result is the account `id`. */
export function createAccountReader(keyring, caller, id) {
  return async (database, changes) =>
    withWrittenVersion(await requireAccount(database, keyring, caller, id), 'accounts', changes);
}

export function listAccounts(context, { caller, query }) {
  return queryAccountPage(context.pool, caller, {
    ...query,
    submittedRange: getCurrentRange(context, query.submittedIn),
    activatedRange: getCurrentRange(context, query.activatedIn),
  });
}

export function getAccount({ pool, keyring }, { caller, params }) {
  return requireAccount(pool, keyring, caller, params.id);
}

export function updateAccount(context, request) {
  const { keyring, config } = context;
  const { caller, params, body } = request;
  return executeWrite(context, request, {
    action: 'account.update',
    async apply(client, now) {
      const account = await lockOwnRecord(client, caller, 'accounts', params.id);
      if (!isAwaitingKyc(account.status)) throw new ApiError('account_not_editable');
      assertVersion(account, body.version);

      const input = { ...convertToCustomer(keyring, account), ...body.customer };
      const today = getBankDate(now, config.timeZone);
      const { customer } = requireValidValues(
        combineResults({ customer: validateCustomer(input, { today }) }),
      );
      const columns = {
        ...convertToCustomerColumns(keyring, account, customer),
        status: 'pending_kyc',
        kyc_ref: null,
        kyc_reason: null,
      };
      return [await updateRecord(client, 'accounts', account, columns, now)];
    },
    read: createAccountReader(keyring, caller, params.id),
  });
}
