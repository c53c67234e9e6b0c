import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { subscribeToChanges } from '../queries/liveUpdates';
import { createPersistOptions, createQueryClient } from '../queries/queryClient';
import { BankCalendarProvider } from './BankCalendarContext';
import { ScopeProvider } from './ScopeContext';
import { useRuntime } from './SessionContext';

/** Waits for the stored queries, so that the dashboard opens with its figures and no placeholder. */
function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}

/** State that belongs to one sign-in, and is discarded with it. */
export function AgentProviders({ children }) {
  const runtime = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(runtime.readCache));

  useEffect(() => {
    const unsubscribe = subscribeToChanges(runtime, queryClient);
    return () => {
      unsubscribe();
      queryClient.clear();
      persistOptions.persister.persistClient.cancel();
    };
  }, [persistOptions, queryClient, runtime]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Stored data may predate changes that were made while the app was closed.
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <BankCalendarProvider>
        <ScopeProvider>
          <RestoreGate>{children}</RestoreGate>
        </ScopeProvider>
      </BankCalendarProvider>
    </PersistQueryClientProvider>
  );
}
