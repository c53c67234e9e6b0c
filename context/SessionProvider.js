import { useEffect, useMemo, useState } from 'react';

import { useObservable } from '../queries/useObservable';
import { createSessionManager } from '../sync/sessionManager';
import { useServices } from './ServicesContext';
import { SessionContext } from './SessionContext';

export function SessionProvider({ apiUrl, children }) {
  const services = useServices();
  const [manager] = useState(() => createSessionManager({ services, apiUrl }));
  const state = useObservable(manager.state);

  useEffect(() => {
    manager.restoreSession();
    return () => {
      manager.stop();
    };
  }, [manager]);

  const value = useMemo(() => {
    const { restoreSession, signIn, signOut, changePassword } = manager;
    return { ...state, restoreSession, signIn, signOut, changePassword };
  }, [manager, state]);

  return <SessionContext value={value}>{children}</SessionContext>;
}
