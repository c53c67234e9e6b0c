const cleanups = [];

/** Runs `cleanup` when the current test ends. The last one registered runs first. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
