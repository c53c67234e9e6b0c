/** Wraps `listener` so that it is called only when the value differs from the previous one. */
export function skipRepeats(listener) {
  let previousValue;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}
