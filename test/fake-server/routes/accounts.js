import {
  combineResults,
  getBankDate,
  getKitIssueError,
  isAwaitingKyc,
  isKycVerified,
  matchesSearch,
  parseIdNumber,
  parseKitNumber,
  parseSearch,
  validateCustomer,
} from '@swagat/rules';
import { ApiError, requireValid, requireVersion } from '../errors';
import { applyKycResult } from '../records';
import {
  createPage,
  findOwned,
  findReadable,
  isInPeriod,
  listInScope,
  matchesFields,
  sortAscending,
  sortDescending,
} from '../scope';
import { formatAccount, formatAccountRow } from '../views';

/** @param {'accounts' | 'drafts'} table */
export function listMatchingAccounts(context, table) {
  const { query } = context;
  return listInScope(context, table).filter(
    (account) =>
      matchesSearch(account.customer, parseSearch(query.search ?? '')) &&
      matchesFields(account, query, ['accountType', 'status']) &&
      (!query.productId || account.products.includes(query.productId)) &&
      isInPeriod(context, account.submittedAt, query.submittedIn) &&
      isInPeriod(context, account.activatedAt, query.activatedIn),
  );
}

/** A replayed KYC request returns the attempt's current state, not the first response. */
function createKycResponse(context, account) {
  const isPending = account.status === 'pending_verification';
  const finalResult = isKycVerified(account.status) ? 'verified' : 'rejected';
  return {
    status: isPending ? 202 : 200,
    body: {
      result: isPending ? 'pending' : finalResult,
      reason: account.kycReason,
      account: formatAccount(context, account),
    },
    replay: () => createKycResponse(context, account),
  };
}

function listOwnKits({ store, agent }) {
  return store.instakits.filter(({ assignedAgentId }) => assignedAgentId === agent.id);
}

export const accountRoutes = {
  'GET /accounts'(context) {
    const accounts = sortDescending(listMatchingAccounts(context, 'accounts'), 'submittedAt');
    return { body: createPage(context, accounts, formatAccountRow) };
  },

  'GET /accounts/{id}'(context) {
    return { body: formatAccount(context, findReadable(context, 'accounts')) };
  },

  'PATCH /accounts/{id}'(context) {
    const { store, body } = context;
    const account = findOwned(context, 'accounts');
    if (!isAwaitingKyc(account.status)) throw new ApiError('account_not_editable');
    requireVersion(account, body.version);
    const today = getBankDate(Date.now(), store.timeZone);
    const result = validateCustomer({ ...account.customer, ...body.customer }, { today });
    const { customer } = requireValid(combineResults({ customer: result }));
    store.update('accounts', account.id, { customer, status: 'pending_kyc', kycReason: null });
    return { body: formatAccount(context, account) };
  },

  'POST /accounts/{id}/kyc'(context) {
    const { store, body } = context;
    const account = findOwned(context, 'accounts');
    if (isKycVerified(account.status)) throw new ApiError('kyc_already_verified');
    if (account.status === 'pending_verification') return createKycResponse(context, account);
    requireVersion(account, body.version);
    const result = parseIdNumber(body.idNumber ?? account.customer.idNumber);
    const { idNumber } = requireValid(combineResults({ idNumber: result }));

    const customer = { ...account.customer, idNumber };
    const status = 'pending_verification';
    store.update('accounts', account.id, { customer, status, kycReason: null });
    if (!idNumber.endsWith('1111')) {
      applyKycResult(store, account.id, idNumber.endsWith('0000') ? 'rejected' : 'verified');
    }
    return createKycResponse(context, account);
  },

  'GET /instakits'(context) {
    const { status, kitNumber } = context.query;
    const getCanonicalNumber = (text) => parseKitNumber(text).value;
    const kits = listOwnKits(context).filter(
      (kit) =>
        (!status || kit.status === status) &&
        (!kitNumber || getCanonicalNumber(kit.kitNumber) === getCanonicalNumber(kitNumber)),
    );
    return { body: createPage(context, sortAscending(kits, 'kitNumber')) };
  },

  'POST /instakits/{id}/issue'(context) {
    const { store, params, body } = context;
    const kit = listOwnKits(context).find(({ id }) => id === params.id);
    if (!kit) throw new ApiError('not_found');
    const account = findOwned(context, 'accounts', body.accountId);
    const errorCode = getKitIssueError(kit.status, account.status);
    if (errorCode) throw new ApiError(errorCode);

    const now = store.createTimestamp();
    store.update('instakits', kit.id, { status: 'issued', accountId: account.id, issuedAt: now });
    store.update('accounts', account.id, {
      status: 'active',
      instakitId: kit.id,
      activatedAt: now,
    });
    return { body: { instakit: kit, account: formatAccount(context, account) } };
  },
};
