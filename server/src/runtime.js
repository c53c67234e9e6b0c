import { createApp } from './app.js';
import { createContext } from './context.js';
import { startEventHub } from './events/hub.js';
import { createChangePublisher } from './events/publisher.js';
import { startWorker } from './worker.js';

/**
 * Starts everything that a server process runs, except the listening socket. The production entry,
 * the development entry and the tests all start here.
 * @param dependencies As for `createContext`, with a `kycVerifier`. The database must be migrated.
 * @returns `{ app, context, stop }`. `stop` ends the event streams, and leaves the pool open.
 */
export async function startRuntime(dependencies) {
  const publisher = createChangePublisher(dependencies);
  const context = createContext({ publishChanges: publisher.publishChanges, ...dependencies });
  context.eventHub = await startEventHub(context);
  const worker = await startWorker(context);

  async function stop() {
    await Promise.all([context.eventHub.stop(), worker.stop()]);
    await publisher.stop();
  }

  return { app: createApp(context), context, stop };
}
