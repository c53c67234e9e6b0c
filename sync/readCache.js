import { createMutex } from '../utils/mutex';

/** Server data kept for offline reading. Losing it loses no work, so failures are only reported. */
export function createReadCache({ collection, reportError }) {
  const runExclusive = createMutex();
  let isClosed = false;

  return {
    /** Resolves with null for a missing or unreadable item. */
    read: (name) =>
      collection.read(name).catch((error) => {
        reportError(error);
        return null;
      }),

    /** Resolves with true when `data` is stored. */
    write: (name, data) =>
      runExclusive(async () => {
        if (isClosed) return false;
        await collection.write(name, data);
        return true;
      }).catch((error) => {
        reportError(error);
        return false;
      }),

    /** Removes every item and ignores later writes, such as that of a late response. */
    close() {
      isClosed = true;
      return runExclusive(async () => {
        await Promise.all((await collection.listNames()).map(collection.remove));
      });
    },
  };
}
