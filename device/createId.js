import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Returns a UUID v4. Hermes has no global `crypto`, so uuid is given its random bytes. */
export function createId() {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
