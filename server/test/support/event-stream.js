import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';
import { waitUntil } from './index.js';

/**
 * Opens `/events`, and resolves after its `ready` event. The result's `eventNames`, `changes`,
 * `heartbeatCount` and `isClosed` follow the stream, which ends when the server stops.
 */
export async function openEventStream(url, { token }, extraHeaders) {
  const headers = { Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip', ...extraHeaders };
  const [response] = await once(get(`${url}/events`, { headers }), 'response');
  assert.equal(response.statusCode, 200);

  const stream = {
    response,
    eventNames: [],
    changes: [],
    heartbeatCount: 0,
    isClosed: false,
    waitForChange: (id) => waitUntil(() => stream.changes.find((change) => change.id === id)),
    waitForEvent: (name) => waitUntil(() => stream.eventNames.includes(name)),
    waitForClose: () => waitUntil(() => stream.isClosed),
  };
  const parser = createParser({
    onComment: () => (stream.heartbeatCount += 1),
    onEvent({ event, data }) {
      stream.eventNames.push(event);
      if (event === 'change') stream.changes.push(...JSON.parse(data).changes);
    },
  });
  response.setEncoding('utf8');
  response.on('data', (text) => parser.feed(text));
  response.on('close', () => (stream.isClosed = true));
  await stream.waitForEvent('ready');
  return stream;
}
