import { ApiError } from './errors';

/** Thrown to close a connection without a response. */
export class DroppedConnection extends Error {}

/**
 * Switches that disturb a route. `route` is a key such as 'PUT /drafts/{id}', or '*' for all.
 * Options: `count` limits how many requests are affected (default: all), and `when(request)`
 * selects them. Each switch returns a function that turns it off and releases held requests.
 */
export function createFaults() {
  const faults = new Set();

  function addFault(phase, route, { count = Infinity, when = () => true } = {}, apply) {
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    const fault = {
      remainingCount: count,
      matches: (request, requestPhase) =>
        phase === requestPhase && ['*', request.route].includes(route) && when(request),
      apply: () => apply(released),
      remove() {
        faults.delete(fault);
        release();
      },
    };
    faults.add(fault);
    return fault.remove;
  }

  function dropConnection() {
    throw new DroppedConnection();
  }
  const waitForRelease = (released) => released;

  return {
    /** @param {'request' | 'response'} phase Before or after the route's handler runs. */
    async applyFaults(phase, request) {
      for (const fault of [...faults]) {
        if (fault.remainingCount === 0 || !fault.matches(request, phase)) continue;
        fault.remainingCount -= 1;
        await fault.apply();
      }
    },

    switches: {
      /** Answers with the error `code` and its status, and writes nothing. */
      failRequests(route, { code = 'internal_error', count, when, ...details } = {}) {
        return addFault('request', route, { count, when }, () => {
          throw new ApiError(code, details);
        });
      },
      /** Closes the connection before the write. */
      dropRequests: (route, options) => addFault('request', route, options, dropConnection),
      /** Closes the connection after the write is stored. */
      dropResponses: (route, options) => addFault('response', route, options, dropConnection),
      /** Delays the write until the switch is turned off. */
      holdRequests: (route, options) => addFault('request', route, options, waitForRelease),
      /** Stores the write, and delays its response until the switch is turned off. */
      holdResponses: (route, options) => addFault('response', route, options, waitForRelease),
      clearFaults: () => [...faults].forEach((fault) => fault.remove()),
    },
  };
}
