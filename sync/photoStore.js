import { isKycVerified } from '@swagat/rules';

import { SyncError } from './SyncError';

function getAccountId(photoName) {
  return photoName.split('.')[0];
}

/** ID photos, named `<accountId>.<serial>`. A stored photo never changes; a retake adds one. */
export function createPhotoStore({ collection, queue }) {
  async function listPhotoNames(accountId) {
    const names = await collection.listNames();
    return names.filter((name) => getAccountId(name) === accountId).sort();
  }

  async function removeUnlessQueued(names) {
    const queuedNames = new Set(queue.listReplayable().map(({ payload }) => payload.photoName));
    await Promise.all(names.filter((name) => !queuedNames.has(name)).map(collection.remove));
  }

  async function readPhoto(name) {
    const base64 = await collection.read(name).catch(() => null);
    if (base64 === null) throw new SyncError('photo_unreadable');
    return base64;
  }

  return {
    readPhoto,

    /** Resolves with the account's newest photo as `{ name, base64 }`, or null. */
    async findPhoto(accountId) {
      const name = (await listPhotoNames(accountId)).pop();
      return name ? { name, base64: await readPhoto(name) } : null;
    },

    async savePhoto(accountId, base64) {
      const olderNames = await listPhotoNames(accountId);
      const lastSerial = Number(olderNames[olderNames.length - 1]?.split('.')[1] ?? 0);
      const name = `${accountId}.${String(lastSerial + 1).padStart(6, '0')}`;
      await collection.write(name, base64);
      await removeUnlessQueued(olderNames);
      return { name, base64 };
    },

    /** Removes the photos of accounts that are verified or no longer among the agent's records. */
    async prunePhotos({ accounts, drafts }) {
      const isNeeded = (accountId) => {
        const account = accounts.get(accountId) ?? drafts.get(accountId);
        return account !== undefined && !isKycVerified(account.status);
      };
      const names = await collection.listNames();
      await removeUnlessQueued(names.filter((name) => !isNeeded(getAccountId(name))));
    },
  };
}
