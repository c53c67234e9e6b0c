/** Returns a function that runs async tasks one at a time, in the order of its calls. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection; the next task must run regardless.
    lastTask = result.catch(() => {});
    return result;
  };
}
