import debounce from 'lodash.debounce';

import { createObservable } from '../utils/observable';
import { listConfirmedIds } from './commandList';
import { indexRecords } from './records';

const CACHE_NAME = 'snapshot';
// The queue already shows this phone's own changes, so the download can wait and save mobile data.
const REFRESH_DELAY_MS = 30_000;
// Each change restarts the delay, up to this limit, so that autosaves do not cause downloads.
const MAX_REFRESH_DELAY_MS = 5 * 60_000;

/**
 * The agent's open work, downloaded in one request and kept for offline use. `snapshot` holds null
 * until there is one, then `{ records, products, updatedAt }`.
 * @param options.onRefreshed Called with each response.
 */
export function createSnapshotStore({ api, queue, readCache, onRefreshed }) {
  const snapshot = createObservable(null);
  let runningRefresh = null;
  let isRunning = false;

  function publishSnapshot({ response, updatedAt }) {
    snapshot.setValue({ records: indexRecords(response), products: response.products, updatedAt });
  }

  async function downloadSnapshot() {
    // Only results that arrived before the request are certain to be in its response.
    const confirmedIds = listConfirmedIds(queue.commands.getValue());
    const updatedAt = Date.now();
    const response = await api.getOfflineSnapshot();
    if (!isRunning) return;
    publishSnapshot({ response, updatedAt });
    if (await readCache.write(CACHE_NAME, { response, updatedAt })) {
      await queue.pruneConfirmed(confirmedIds);
    }
    await onRefreshed(response);
  }

  /** Never rejects: a failed refresh leaves the stored snapshot, and is tried again later. */
  function refresh() {
    runningRefresh ??= downloadSnapshot()
      .catch(scheduleRefresh)
      .finally(() => {
        runningRefresh = null;
      });
    return runningRefresh;
  }

  const refreshLater = debounce(
    // A download that is still running may predate the change.
    () => (runningRefresh ? runningRefresh.then(scheduleRefresh) : refresh()),
    REFRESH_DELAY_MS,
    { maxWait: MAX_REFRESH_DELAY_MS },
  );

  function scheduleRefresh() {
    if (isRunning) refreshLater();
  }

  return {
    snapshot,
    refresh,
    scheduleRefresh,

    async load() {
      const stored = await readCache.read(CACHE_NAME);
      if (stored) publishSnapshot(stored);
    },

    /** Returns a function that stops refreshing. */
    start() {
      isRunning = true;
      return () => {
        isRunning = false;
        refreshLater.cancel();
      };
    },
  };
}
