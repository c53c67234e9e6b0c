import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CHANNEL_NAME } from './notifications.js';

export const LISTENER_APPLICATION_NAME = 'swagat_listener';

/**
 * Keeps one LISTEN connection, outside the pool, and replaces it when it is lost.
 * Rejects if the first connection fails.
 *
 * @param handlers.onPayload Called with the payload of each notification.
 * @param handlers.onReconnect Called when listening resumes. Notifications sent meanwhile are lost.
 * @returns `{ stop }`
 */
export async function listenForNotifications({ pool, logger, config }, { onPayload, onReconnect }) {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function connect() {
    const client = new pg.Client({
      ...pool.options,
      application_name: LISTENER_APPLICATION_NAME,
      query_timeout: pool.options.connectionTimeoutMillis,
    });
    // Without a listener the event would end the process. The next probe reports the error.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL_NAME}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** The probe also detects a connection that the network dropped without closing it. */
  async function keepConnected(firstClient) {
    let client = firstClient;
    while (!signal.aborted) {
      try {
        await sleep(config.listenerProbeIntervalMs, undefined, { signal });
        if (client) {
          await client.query('SELECT 1');
        } else {
          client = await connect();
          onReconnect();
        }
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, 'LISTEN connection unavailable');
        await client?.end();
        client = undefined;
      }
    }
    await client?.end();
  }

  const completion = keepConnected(await connect());
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
