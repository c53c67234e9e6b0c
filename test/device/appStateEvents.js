import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  listeners.clear();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** @param {'active' | 'inactive' | 'background'} state */
export function emitAppState(state) {
  listeners.forEach((listener) => listener(state));
}
