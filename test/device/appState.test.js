import { appState } from '../../device/appState';
import { emitAppState } from './appStateEvents';

test('reports leaving once when iOS passes through inactive to background', () => {
  const values = [];
  appState.subscribe((isActive) => values.push(isActive));

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(values).toEqual([false, true]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);

  unsubscribe();
  emitAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
