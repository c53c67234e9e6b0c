// How long the app must send nothing for its requests to count as finished.
const QUIET_MS = 1000;

/** Records the API requests of `page`, apart from the event stream and CORS preflights. */
export function recordRequests(page, apiUrl) {
  let requests = [];
  const isRecorded = (url) => url.origin === apiUrl && url.pathname !== '/events';
  page.on('request', (request) => {
    if (isRecorded(new URL(request.url()))) requests.push(request);
  });

  /** Waits until the app is quiet, and resolves with the requests since the previous call. */
  async function takeRequests() {
    let count;
    do {
      count = requests.length;
      await page.waitForTimeout(QUIET_MS);
    } while (requests.length > count);
    const taken = requests;
    requests = [];
    return taken;
  }

  /**
   * Runs `action` while every response is withheld. Resolves with `{ parallel, chained }`: the URLs
   * that were requested meanwhile, and those that were requested only after a response.
   */
  async function findChainedRequests(action) {
    await takeRequests();
    let releaseResponses;
    const released = new Promise((resolve) => (releaseResponses = resolve));
    await page.route(isRecorded, (route) => released.then(() => route.fallback()));
    await action();
    const parallel = await takeRequests();
    releaseResponses();
    const chained = await takeRequests();
    const listUrls = (list) => list.map((request) => request.url());
    return { parallel: listUrls(parallel), chained: listUrls(chained) };
  }

  return { takeRequests, findChainedRequests };
}
