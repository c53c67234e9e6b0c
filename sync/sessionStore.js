import { parseStoredData, serializeStoredData } from './storedFormat';

const SESSION_KEY = 'swagat.session';

/** Resolves with `{ token, agent, branch, timeZone }`, or null when nobody is signed in. */
export async function loadSession(secureStore) {
  const text = await secureStore.getItem(SESSION_KEY);
  return text === null ? null : parseStoredData(text);
}

export function saveSession(secureStore, session) {
  return secureStore.setItem(SESSION_KEY, serializeStoredData(session));
}

export function removeSession(secureStore) {
  return secureStore.removeItem(SESSION_KEY);
}
