import { AppState } from 'react-native';
import { skipRepeats } from './skipRepeats';

export const appState = {
  /**
   * Calls `listener(isActive)` on each change. The iOS state `inactive` counts as not active,
   * because an app that is closed from the app switcher never reaches `background`.
   *
   * @returns {() => void} A function that unsubscribes.
   */
  subscribe(listener) {
    const notify = skipRepeats(listener);
    const subscription = AppState.addEventListener('change', (state) => notify(state === 'active'));
    return () => subscription.remove();
  },
};
