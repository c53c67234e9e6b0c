import { useScope } from '../context/ScopeContext';
import { useRuntime } from '../context/SessionContext';
import { discardDraft } from '../sync/actions';
import { COMMAND_TYPES } from '../sync/commands';
import { createAccountMatcher } from './accountFilters';
import { createComparison } from './listItems';
import { useQueuedMutation } from './useQueuedMutation';
import { useRecordList } from './useRecordList';
import { useRecordQuery } from './useRecordQuery';

const DRAFT_LIST = {
  name: 'draftList',
  resources: ['drafts'],
  fetchPage: (api, parameters) => api.listDrafts(parameters),
  groupItems: (drafts) => ({ drafts }),
  compare: createComparison((draft) => draft.updatedAt, 'newestFirst'),
  createMatcher: createAccountMatcher,
};

/** @param filters `{ search, accountType, productId }`, within the current scope. */
export function useDraftListQuery(filters) {
  const { scope, agentId } = useScope();
  return useRecordList(DRAFT_LIST, { ...filters, scope, agentId });
}

export function useDraftQuery(id) {
  return useRecordQuery({ resource: 'drafts', id, fetchRecord: (api) => api.getDraft(id) });
}

/**
 * Returns `saveDraft({ values, currentStep })`, which resolves once the draft is stored on the
 * phone and never waits for the network. It rejects with the code `storage_failed`.
 * @param draft `{ id, leadId, version }` as the wizard opened with it; version 0 for a new draft.
 */
export function useSaveDraftMutation(draft) {
  const { queue } = useRuntime();
  return (content) => queue.enqueue(COMMAND_TYPES.saveDraft.create(draft, content));
}

/** A queued mutation that takes `{ values, accountValues, leadAction }`. Save the draft first. */
export function useSubmitDraftMutation(draft) {
  return useQueuedMutation((options) => COMMAND_TYPES.submitDraft.create(draft, options));
}

/** Returns `discardDraft(draft)`, which also works offline. */
export function useDiscardDraftMutation() {
  const runtime = useRuntime();
  return (draft) => discardDraft(runtime, draft);
}
