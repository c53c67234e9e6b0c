/** A value with subscribers, in the shape that React's `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
