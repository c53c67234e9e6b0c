import NetInfo from '@react-native-community/netinfo';
import { appState } from './appState';
import { skipRepeats } from './skipRepeats';

/** Reports whether the phone has a network. Only a request shows whether the server answers. */
export function createNetwork({ apiUrl }) {
  // By default netinfo polls a Google address on iOS. The app does not use the result.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });

  return {
    /**
     * Calls `listener(isConnected)` with the current state and on each change. An unknown state
     * counts as connected.
     *
     * @returns {() => void} A function that unsubscribes.
     */
    subscribe(listener) {
      const notify = skipRepeats(listener);
      const unsubscribeFromNetwork = NetInfo.addEventListener((state) =>
        notify(state.isConnected !== false),
      );
      // iOS delivers no network events to a suspended app.
      const unsubscribeFromAppState = appState.subscribe((isActive) => {
        if (isActive) NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    },
  };
}
