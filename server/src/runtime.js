import { createApp } from './app.js';
import { createContext } from './context.js';
import { startWorker } from './worker.js';

/**
 * Starts everything that a server process runs, except the listening socket. The production entry,
 * the development entry and the tests all start here.
 * @param dependencies As for `createContext`, with a `kycVerifier`. The database must be migrated.
 * @returns `{ app, context, stop }`. `stop` leaves the pool open.
 */
export async function startRuntime(dependencies) {
  const context = createContext(dependencies);
  const worker = await startWorker(context);

  async function stop() {
    await worker.stop();
  }

  return { app: createApp(context), context, stop };
}
