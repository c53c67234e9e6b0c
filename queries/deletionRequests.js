import { useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '../context/SessionContext';
import { requireConnection } from '../sync/actions';
import { PERSISTED_QUERY } from './queryClient';
import { useNewId } from './useQueuedMutation';
import { useServerQuery } from './useServerQuery';

const QUERY_KEY = ['deletionRequests', { scope: 'me' }];

/** `data` is the agent's latest request, or null. */
export function useDeletionRequestQuery() {
  return useServerQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEY,
    fetchData: (api) => api.listDeletionRequests(),
    select: ({ items }) => items[0] ?? null,
  });
}

/** Returns `requestDeletion()`, which rejects with the code `offline` without a connection. */
export function useRequestDeletionMutation() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const idempotencyKey = useNewId();
  return async () => {
    await requireConnection(runtime);
    const request = await runtime.api.createDeletionRequest(idempotencyKey);
    queryClient.setQueryData(QUERY_KEY, { items: [request] });
  };
}
