import { matchesSearch, parseSearch } from '@swagat/rules';

import { createPeriodTest } from './listItems';

/** The server's filter of accounts and drafts. */
export function createAccountMatcher(filters, timeZone) {
  const { accountType, productId, status } = filters;
  const search = parseSearch(filters.search);
  const isSubmittedInPeriod = createPeriodTest(filters.submittedIn, timeZone);
  const isActivatedInPeriod = createPeriodTest(filters.activatedIn, timeZone);
  return (account) =>
    (!accountType || account.accountType === accountType) &&
    (!productId || account.products.includes(productId)) &&
    (!status || account.status === status) &&
    isSubmittedInPeriod(account.submittedAt) &&
    isActivatedInPeriod(account.activatedAt) &&
    matchesSearch(account.customer, search);
}
