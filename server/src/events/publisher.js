import { queryRows, sql } from '../database/sql.js';
import {
  CHANNEL_NAME,
  encodePayloads,
  isNotified,
  requiresResync,
  RESYNC_PAYLOAD,
} from './notifications.js';

const BATCH_DELAY_MS = 20;
const RETRY_DELAY_MS = 1_000;
/** A larger batch is replaced by one resync, which bounds the buffer. */
export const MAX_BATCH_SIZE = 2_000;

/**
 * Sends committed changes to every server process, in batches. NOTIFY inside each write's
 * transaction would serialize all commits on one lock.
 * @returns `{ publishChanges, stop }`. Await `stop()` before ending `pool`: it sends the last batch.
 */
export function createChangePublisher({ pool, logger }) {
  let bufferedChanges = [];
  let needsResync = false;
  let isStopped = false;
  let timer;
  let lastSend = Promise.resolve();

  async function sendBatch() {
    const payloads = needsResync ? [RESYNC_PAYLOAD] : encodePayloads(bufferedChanges);
    bufferedChanges = [];
    needsResync = false;
    if (payloads.length === 0) return;
    try {
      await queryRows(
        pool,
        sql`SELECT pg_notify(${CHANNEL_NAME}, payload) FROM unnest(${payloads}::text[]) AS payload`,
      );
    } catch (error) {
      logger.warn({ err: error }, 'change notification failed');
      needsResync = true;
      if (!isStopped) scheduleFlush(RETRY_DELAY_MS);
    }
  }

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    lastSend = lastSend.then(sendBatch);
    return lastSend;
  }

  function scheduleFlush(delayMs) {
    timer ??= setTimeout(flush, delayMs);
  }

  function publishChanges(changes) {
    const notifiedChanges = changes.filter(isNotified);
    if (notifiedChanges.length === 0) return;
    for (const change of notifiedChanges) {
      needsResync ||= requiresResync(change) || bufferedChanges.length === MAX_BATCH_SIZE;
      if (!needsResync) bufferedChanges.push(change);
    }
    // A request that finishes during shutdown must not leave a timer to fire after the pool ends.
    if (isStopped) flush();
    else scheduleFlush(BATCH_DELAY_MS);
  }

  function stop() {
    isStopped = true;
    return flush();
  }

  return { publishChanges, stop };
}
