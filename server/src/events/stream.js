import { createEventBuffer } from 'better-sse';

/** Of output that the socket has not accepted. A client further behind is disconnected. */
export const MAX_BUFFERED_BYTES = 512 * 1024;

export const HEARTBEAT_TEXT = createEventBuffer().comment().dispatch().read();

export function formatEvent(name, data = {}) {
  return createEventBuffer().event(name).data(data).dispatch().read();
}

/**
 * Starts an event stream on `response`.
 * @param onClose Called when the stream ends, for any reason. It may be called twice.
 * @returns `{ write, close }`. Neither may be called after `onClose`.
 */
export function startStream(response, onClose) {
  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    // no-transform and X-Accel-Buffering keep proxies from compressing and buffering events.
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
    // An idle socket would delay the server's shutdown after the stream ends.
    Connection: 'close',
  });
  // For a HEAD request, write() sends nothing, not even the headers.
  response.flushHeaders();
  response.once('close', onClose);

  function close() {
    onClose();
    // end() would wait for a stalled client to read the buffered output.
    if (response.writableLength > 0) response.destroy();
    else response.end();
  }

  function write(text) {
    if (response.writableLength > MAX_BUFFERED_BYTES) close();
    else response.write(text);
  }

  return { write, close };
}
