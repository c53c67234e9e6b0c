import { Fragment } from 'react';

import { useAccountQuery } from '../../queries/accounts';
import { FORBIDDEN_ERROR, RecordPlaceholder } from '../common/RecordPlaceholder';

/**
 * For a screen that changes an account: shows its placeholder until the agent's own account is
 * there, and then `children(account, refresh)`, with the account as it is now.
 */
export function OwnAccountLoader({ accountId, title, children }) {
  const { data: account, isOwn, error, refresh } = useAccountQuery(accountId);
  if (account && isOwn) return <Fragment key={account.id}>{children(account, refresh)}</Fragment>;

  const query = { error: account ? FORBIDDEN_ERROR : error, refresh };
  return <RecordPlaceholder title={title} subject="this account" query={query} />;
}
