import { createContext, useContext, useMemo, useState } from 'react';

import { useSession } from './SessionContext';

const OWN_SCOPE = { scope: 'me', agentId: null };
const ScopeContext = createContext(null);

export function ScopeProvider({ children }) {
  const isSupervisor = useSession().agent.role === 'supervisor';
  const [selection, setSelection] = useState(OWN_SCOPE);

  const value = useMemo(
    () => ({
      ...(isSupervisor ? selection : OWN_SCOPE),
      isSupervisor,
      setScope: (scope) => setSelection({ scope, agentId: null }),
      clearAgentFilter: () => setSelection(({ scope }) => ({ scope, agentId: null })),
      setAgentId: (agentId) => setSelection({ scope: 'branch', agentId }),
    }),
    [isSupervisor, selection],
  );

  return <ScopeContext value={value}>{children}</ScopeContext>;
}

/** A supervisor's Me / Branch choice and agent filter, shared by all tabs. */
export function useScope() {
  return useContext(ScopeContext);
}
