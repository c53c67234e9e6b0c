import { AxiosError } from 'axios';

const failWith = (code) => (request) => request.reject(new AxiosError(code, code));
const dropConnection = failWith('ERR_NETWORK');
const timeOut = failWith('ETIMEDOUT');

function respond(request, response) {
  if (response.status < 300) request.resolve(response);
  else request.reject(new AxiosError('Request failed', null, null, null, response));
}

function respondWithError(request, status, code) {
  respond(request, { status, data: JSON.stringify({ code, message: code }) });
}

/**
 * Holds the app's requests until the schedule delivers one, intact or through one of `faults`. No
 * time passes meanwhile, so a seed fixes the order of all requests and responses.
 */
export function createNetwork(server) {
  const pendingRequests = [];
  const forward = (request) => server.sendRequest(request);
  const ignore = () => {};

  const faults = {
    droppedRequest: dropConnection,
    lostResponse: (request) => forward(request).then(() => dropConnection(request)),
    timeoutAfterCommit: (request) => forward(request).then(() => timeOut(request)),
    // The request reaches the server later, possibly after its retry and its successors.
    timeoutBeforeArrival(request) {
      pendingRequests.push({ ...request, resolve: ignore, reject: ignore });
      timeOut(request);
    },
    serverError: (request) => respondWithError(request, 500, 'internal_error'),
    gatewayErrorAfterCommit: (request) =>
      forward(request).then(() => respond(request, { status: 502, data: '<h1>Bad Gateway</h1>' })),
    rateLimit: (request) => respondWithError(request, 429, 'rate_limited'),
  };

  return {
    faults,
    pendingRequests,
    deliver: async (request) => respond(request, await forward(request)),

    /** Returns the axios adapter of one app process. A killed process sends and receives nothing. */
    createAdapter: (isAlive) => (config) =>
      new Promise((resolve, reject) => {
        if (!isAlive()) return;
        pendingRequests.push({
          method: config.method,
          path: config.url,
          headers: config.headers.toJSON(),
          body: config.data,
          resolve: (response) => isAlive() && resolve(response),
          reject: (error) => isAlive() && reject(error),
        });
      }),
  };
}
