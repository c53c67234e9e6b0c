import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { redactError } from './redactError';

const DISABLED_REPORTER = { recordError() {} };

function startCrashlytics() {
  // Loading the package throws in a build without its native module, so it cannot be an import.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` has just installed a global handler that would send messages unredacted.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  const reporter = {
    recordError(error) {
      try {
        recordError(crashlytics, redactError(error));
      } catch {
        // Callers are already handling an error, and there is nowhere to report this one.
      }
    },
  };

  // Crashlytics tracks rejections of a Promise polyfill that Hermes does not use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => reporter.recordError(error),
  });

  return reporter;
}

/**
 * Starts Firebase Crashlytics when this build has its Firebase file. The result's
 * `recordError(error)` sends a non-fatal report without customer data, and never throws.
 */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.crashlyticsPlatforms.includes(Platform.OS)) {
    return DISABLED_REPORTER;
  }
  try {
    return startCrashlytics();
  } catch {
    // An invalid Firebase file must not stop the agent's work.
    return DISABLED_REPORTER;
  }
}
