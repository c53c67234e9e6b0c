import { useEffect, useState } from 'react';

import { useRuntime } from '../context/SessionContext';
import { runKyc } from '../sync/actions';

/**
 * The account's ID photo on this phone. Returns `{ photo, isLoading, savePhoto }`, where `photo` is
 * `{ name, base64 }` or null. `savePhoto(base64)` rejects with the code `storage_failed`.
 */
export function useIdPhoto(accountId) {
  const { photoStore } = useRuntime();
  const [photo, setPhoto] = useState(undefined);

  useEffect(() => {
    // An unreadable photo is treated as a missing one, so that the agent takes another.
    photoStore.findPhoto(accountId).then(setPhoto, () => setPhoto(null));
  }, [accountId, photoStore]);

  return {
    photo: photo ?? null,
    isLoading: photo === undefined,
    savePhoto: async (base64) => setPhoto(await photoStore.savePhoto(accountId, base64)),
  };
}

/** Returns `runKyc(account, { idNumber, photoName })`, described in `sync/actions.js`. */
export function useRunKycMutation() {
  const runtime = useRuntime();
  return (account, options) => runKyc(runtime, account, options);
}
