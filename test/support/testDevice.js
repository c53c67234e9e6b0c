/**
 * An in-memory phone. `renderApp` makes one; tests without a screen use it directly:
 *
 *   const device = createTestDevice();
 *   const services = device.createServices();   // the `services` prop of App
 *   device.setConnected(false);                 // what netinfo reports; requests still get through
 *   device.setActive(false);                    // the app goes to the background
 *   device.setStorageFull(true);                // every storage write rejects
 *   device.killApp();                           // earlier services never touch storage again
 *   device.readAllStoredText();                 // everything outside the secure store
 *   device.recordedErrors;                      // what the crash reporter received
 */
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createObservable } from '../../utils/observable';
import { createCameraStandIn } from './cameraStandIn';
import { cipher, createStorageServices } from './memoryStorage';

export const APP_VERSION = '1.2.3';

function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** @param options.camera The options of `createCameraStandIn`. */
export function createTestDevice({ camera: cameraOptions } = {}) {
  const storage = { secureStore: new Map(), keyValueStore: new Map(), files: new Map() };
  const isConnected = createObservable(true);
  const isActive = createObservable(true);
  const camera = createCameraStandIn(cameraOptions);
  const recordedErrors = [];
  let isStorageFull = false;
  let killCount = 0;

  function createServices() {
    const killCountAtStart = killCount;

    async function runOperation(operation, { isWrite }) {
      if (killCount !== killCountAtStart) return new Promise(() => {});
      if (isWrite && isStorageFull) throw new Error('No space left on device');
      return operation();
    }

    return {
      ...createStorageServices(storage, runOperation),
      cipher,
      createId: () => randomUUID(),
      network: {
        subscribe(listener) {
          listener(isConnected.getValue());
          return isConnected.subscribe(() => listener(isConnected.getValue()));
        },
      },
      appState: {
        subscribe: (listener) => isActive.subscribe(() => listener(isActive.getValue())),
      },
      fetchStream: (url, options) => fetch(url, options),
      camera: camera.service,
      DateTimePicker,
      crashReporter: { recordError: (error) => recordedErrors.push(error) },
      appVersion: APP_VERSION,
    };
  }

  return {
    storage,
    camera: camera.controls,
    recordedErrors,
    createServices,
    setConnected: isConnected.setValue,
    setActive: isActive.setValue,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    killApp() {
      killCount += 1;
    },
    readAllStoredText: () => [...storage.keyValueStore, ...storage.files].flat().join('\n'),
  };
}
