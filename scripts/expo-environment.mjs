/** The environment for Expo's CLI. Bundling needs no Expo account, service or telemetry. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
