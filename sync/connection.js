import { getBackoffDelayMs } from '../api/backoff';
import { createObservable } from '../utils/observable';

/**
 * Tracks whether the server can be reached. A phone with Wi-Fi but no route to the server is
 * offline, and is probed with backoff until the server answers.
 * @param options.probeServer Sends any request, whose outcome arrives by `reportReachability`.
 */
export function createConnection({ network, probeServer }) {
  const isOnline = createObservable(true);
  let hasNetwork = true;
  let isRunning = false;
  let failureCount = 0;
  let probeTimer = null;

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = null;
  }

  /** Probes the server if it seems offline, and resolves with whether it is online. */
  async function checkNow() {
    cancelProbe();
    if (hasNetwork && !isOnline.getValue()) await probeServer().catch(() => {});
    return isOnline.getValue();
  }

  function reportReachability(isReachable) {
    if (isReachable) {
      failureCount = 0;
      cancelProbe();
    } else if (isRunning && hasNetwork && probeTimer === null) {
      failureCount += 1;
      probeTimer = setTimeout(checkNow, getBackoffDelayMs(failureCount));
    }
    isOnline.setValue(hasNetwork && isReachable);
  }

  /** Returns a function that stops the tracking. */
  function start() {
    isRunning = true;
    const unsubscribe = network.subscribe((isConnected) => {
      hasNetwork = isConnected;
      if (isConnected) checkNow();
      else isOnline.setValue(false);
    });
    return () => {
      isRunning = false;
      cancelProbe();
      unsubscribe();
    };
  }

  return { isOnline, checkNow, reportReachability, start };
}
