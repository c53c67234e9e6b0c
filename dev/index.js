import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '4000';

const crashReporter = {
  recordError: (error) => console.error('Crash report:', error),
};

// Each branch loads its services with `require`, because neither set can load on the other's
// platform.
function createPreviewProps() {
  const { createPreviewServices } = require('./preview');
  // `?apiUrl=` points one page at another server. The end-to-end tests use it.
  const apiUrl =
    new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return { apiUrl, services: createPreviewServices({ apiUrl, crashReporter }) };
}

function createPhoneProps() {
  const { createDeviceServices } = require('../device');
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = `http://${hostname}:${API_PORT}`;
  return { apiUrl, services: createDeviceServices({ apiUrl, crashReporter }) };
}

const props = Platform.OS === 'web' ? createPreviewProps() : createPhoneProps();

registerRootComponent(() => <App {...props} />);
