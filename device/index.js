import Constants from 'expo-constants';
import { fetch as fetchStream } from 'expo/fetch';
import { appState } from './appState';
import { camera } from './camera';
import { cipher } from './cipher';
import { createId } from './createId';
import { DateTimePicker } from './dateTimePicker';
import { files } from './files';
import { keyValueStore } from './keyValueStore';
import { createNetwork } from './network';
import { secureStore } from './secureStore';

/** Returns the `services` prop of App for a phone. dev/ and test/ build the same shape. */
export function createDeviceServices({ apiUrl, crashReporter }) {
  return {
    secureStore,
    keyValueStore,
    files,
    cipher,
    createId,
    network: createNetwork({ apiUrl }),
    appState,
    fetchStream,
    camera,
    DateTimePicker,
    crashReporter,
    appVersion: Constants.expoConfig.version,
  };
}
