import { createParser } from 'eventsource-parser';

import { getBackoffDelayMs } from './backoff';

// The server sends a heartbeat every 20 s. Android's HTTP client has no read timeout of its own.
const HEARTBEAT_TIMEOUT_MS = 50_000;

/**
 * Opens the server's event stream and reconnects with backoff. Returns a function that closes it.
 * @param options.onChanges Called with `[{ resource, id, agentId }]`.
 * @param options.onGap Called on each connection and whenever the server may have missed changes,
 *   with `{ isFirstConnection }`.
 * @param options.onUnauthorized Called once when the token is refused; the stream then stays closed.
 */
export function openEventStream({ fetchStream, apiUrl, token, onChanges, onGap, onUnauthorized }) {
  let isClosed = false;
  let isFirstAttempt = true;
  let failureCount = 0;
  let abortController;
  let timer;

  function handleEvent({ event, data }) {
    failureCount = 0;
    if (event === 'change') onChanges(JSON.parse(data).changes);
    else if (event === 'ready') onGap({ isFirstConnection: isFirstAttempt });
    else if (event === 'resync') onGap({ isFirstConnection: false });
  }

  function restartHeartbeatTimer() {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(() => abortController.abort(), HEARTBEAT_TIMEOUT_MS);
  }

  async function readEvents(body) {
    const parser = createParser({ onEvent: handleEvent });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      if (isClosed) return;
      restartHeartbeatTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  /** Resolves with the response's status when the stream ends. */
  async function readStream() {
    const response = await fetchStream(`${apiUrl}/events`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    if (response.ok) await readEvents(response.body);
    return response.status;
  }

  async function connect() {
    abortController = new AbortController();
    restartHeartbeatTimer();
    // Every failure has the same remedy as the end of the stream: reconnect.
    const status = await readStream().catch(() => null);
    clearTimeout(timer);
    abortController.abort();
    if (isClosed) return;
    if (status === 401) {
      onUnauthorized();
      return;
    }
    isFirstAttempt = false;
    failureCount += 1;
    timer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  connect();
  return function closeEventStream() {
    isClosed = true;
    clearTimeout(timer);
    abortController.abort();
  };
}
