import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createSessionManager } from '../../sync/sessionManager';
import { createObservable } from '../../utils/observable';
import { cipher, createStorageServices } from '../support/memoryStorage';

const waitForever = () => new Promise(() => {});

/**
 * A phone that runs the real session manager, one process after another, on the same storage.
 * @param options.getWriteFault Called for each storage write. Returns 'killBeforeWrite',
 *   'killAfterWrite', 'storageFull' or undefined.
 */
export function createPhone({ apiUrl, network, getWriteFault }) {
  const storage = { secureStore: new Map(), keyValueStore: new Map(), files: new Map() };
  const storageFullError = new Error('No space left on device');
  const unexpectedErrors = [];
  let isConnected = true;
  let currentProcess = null;

  function killApp() {
    currentProcess = null;
    jest.clearAllTimers();
  }

  function startApp() {
    const appProcess = { isConnected: createObservable(isConnected) };
    const isAlive = () => currentProcess === appProcess;

    async function runOperation(operation, { isWrite }) {
      const fault = isAlive() && isWrite && getWriteFault();
      if (fault === 'storageFull') throw storageFullError;
      if (fault === 'killBeforeWrite') killApp();
      const result = isAlive() && operation();
      if (fault === 'killAfterWrite') killApp();
      return isAlive() ? result : waitForever();
    }

    const services = {
      ...createStorageServices(storage, runOperation),
      cipher,
      createId: randomUUID,
      network: {
        subscribe(listener) {
          listener(appProcess.isConnected.getValue());
          return appProcess.isConnected.subscribe(listener);
        },
      },
      appState: { subscribe: () => () => {} },
      fetchStream: waitForever,
      crashReporter: {
        recordError(error) {
          if (![error, error.cause].includes(storageFullError)) unexpectedErrors.push(error);
        },
      },
    };
    currentProcess = appProcess;
    axios.defaults.adapter = network.createAdapter(isAlive);
    appProcess.manager = createSessionManager({ services, apiUrl });
    appProcess.manager.restoreSession();
  }

  return {
    unexpectedErrors,
    /** The secure store, without faults. */
    secureStore: createStorageServices(storage, async (operation) => operation()).secureStore,
    startApp,
    killApp,
    /** Returns the session manager, or undefined while the app is not running. */
    getManager: () => currentProcess?.manager,
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      currentProcess?.isConnected.setValue(value);
    },
  };
}
