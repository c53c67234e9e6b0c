import { useState } from 'react';

import { useRuntime } from '../context/SessionContext';
import { issueKit, requireConnection } from '../sync/actions';
import { useServerQuery } from './useServerQuery';

const LISTED_KIT_COUNT = 100;

/** `data` is `{ items, totalCount }`: the agent's first available kits, by kit number. */
export function useAvailableKitsQuery() {
  return useServerQuery({
    queryKey: ['availableKits', { scope: 'me' }],
    fetchData: (api) => api.listInstakits({ status: 'available', limit: LISTED_KIT_COUNT }),
  });
}

/** Returns `findKit(kitNumber)`, which resolves with the agent's kit in any status, or null. */
export function useFindKit() {
  const runtime = useRuntime();
  return async (kitNumber) => {
    await requireConnection(runtime);
    const { items } = await runtime.api.listInstakits({ kitNumber });
    return items[0] ?? null;
  };
}

/** Returns `issueKit(kit)`, which resolves with `{ instakit, account }`. */
export function useIssueKitMutation(account) {
  const runtime = useRuntime();
  const [keysByKitId] = useState(() => new Map());
  return (kit) => {
    if (!keysByKitId.has(kit.id)) keysByKitId.set(kit.id, runtime.createId());
    return issueKit(runtime, { account, kitId: kit.id, idempotencyKey: keysByKitId.get(kit.id) });
  };
}
