import { useAccountQuery } from './accounts';
import { useDraftQuery } from './drafts';
import { useUnsentCommands } from './unsentChanges';
import { useRecords } from './useRecords';

/**
 * Reads the draft or the account with `id`, which an account takes over from its draft. The result
 * is that of `useRecordQuery`, and follows the record through Submit.
 */
export function useApplicationQuery(id) {
  const isKnownAccount = useRecords().accounts.has(id);
  const draftQuery = useDraftQuery(isKnownAccount ? undefined : id);
  const accountQuery = useAccountQuery(draftQuery.data ? undefined : id);

  if (draftQuery.data) return draftQuery;
  const mayBeDraft = !isKnownAccount && accountQuery.error?.code === 'not_found';
  return mayBeDraft ? draftQuery : accountQuery;
}

/** True while the account exists only on this phone. */
export function useIsSubmitUnsent(id) {
  return useUnsentCommands().some(
    ({ type, recordId }) => type === 'submitDraft' && recordId === id,
  );
}
