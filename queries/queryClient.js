import { QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';

import { FORMAT_VERSION } from '../sync/storedFormat';

const CACHE_NAME = 'queries';
const PERSIST_DELAY_MS = 1000;

/** Options for a small query that is kept on the phone for offline use. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Change events mark data stale at once; this only bounds the age of data without them.
        staleTime: 60_000,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
        retryDelay: 300,
        // The sync runtime decides whether the phone is online.
        networkMode: 'always',
      },
      hydrate: { queries: PERSISTED_QUERY },
    },
  });
}

export function createPersistOptions(readCache) {
  return {
    buster: String(FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.isPersisted && state.data),
    },
    persister: {
      persistClient: debounce((client) => readCache.write(CACHE_NAME, client), PERSIST_DELAY_MS, {
        maxWait: PERSIST_DELAY_MS,
      }),
      restoreClient: () => readCache.read(CACHE_NAME),
      removeClient: () => readCache.write(CACHE_NAME, null),
    },
  };
}
