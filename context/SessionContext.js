import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns the state of `createSessionManager` and its actions. While someone is signed in, the
 * state includes `agent`, `branch` and `timeZone`.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** The signed-in agent's sync runtime. Screens use it only through `queries/`. */
export function useRuntime() {
  return useSession().runtime;
}
