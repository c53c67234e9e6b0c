import { useSyncExternalStore } from 'react';

/** @param select Must return a primitive or a stable reference. */
export function useObservable(observable, select = (value) => value) {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
