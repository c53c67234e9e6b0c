import { useScope } from '../context/ScopeContext';
import { COMMAND_TYPES } from '../sync/commands';
import { createAccountMatcher } from './accountFilters';
import { createComparison } from './listItems';
import { useQueuedMutation } from './useQueuedMutation';
import { useRecordList } from './useRecordList';
import { useRecordQuery } from './useRecordQuery';

const ACCOUNT_LIST = {
  name: 'accountList',
  resources: ['accounts'],
  fetchPage: (api, parameters) => api.listAccounts(parameters),
  groupItems: (accounts) => ({ accounts }),
  compare: createComparison((account) => account.submittedAt, 'newestFirst'),
  isServerOnly: ({ submittedIn, activatedIn }) => Boolean(submittedIn || activatedIn),
  createMatcher: createAccountMatcher,
};

/** @param filters `{ search, accountType, productId, status, submittedIn, activatedIn }`. */
export function useAccountListQuery(filters) {
  const { scope, agentId } = useScope();
  return useRecordList(ACCOUNT_LIST, { ...filters, scope, agentId });
}

export function useAccountQuery(id) {
  return useRecordQuery({ resource: 'accounts', id, fetchRecord: (api) => api.getAccount(id) });
}

/**
 * A queued mutation that takes `{ customer }`, the `values` of `validateCustomer`.
 * @param account The account as the form opened with it.
 */
export function useUpdateIdentityMutation(account) {
  return useQueuedMutation(({ customer }) =>
    COMMAND_TYPES.updateIdentity.create(account, customer),
  );
}
