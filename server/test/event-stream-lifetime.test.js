import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { MAX_BUFFERED_BYTES, startStream } from '../src/events/stream.js';
import { createLogger } from '../src/logging.js';
import { openEventStream } from './support/event-stream.js';
import { assertError, createTestClock, setUpServer, waitUntil } from './support/index.js';

const config = { heartbeatIntervalMs: 50, maxStreamsPerAgent: 2 };
const clock = createTestClock('2027-03-10T06:30:00.000Z');
// The expected 503 would be logged as an error.
const server = await setUpServer({ clock, config, logger: createLogger({ level: 'fatal' }) });

async function waitForHeartbeats(stream) {
  const expectedCount = stream.heartbeatCount + 3;
  await waitUntil(() => stream.heartbeatCount >= expectedCount);
}

test('an idle stream stays open and gets heartbeats', async () => {
  const stream = await openEventStream(server.url, await server.factories.createAgent());
  await waitForHeartbeats(stream);
  assert.deepEqual([stream.isClosed, stream.eventNames], [false, ['ready']]);
});

test('a HEAD request gets the headers of a stream', async () => {
  const { token } = await server.factories.createAgent();
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/events`, { method: 'HEAD', headers });
  assert.equal(response.headers.get('Content-Type'), 'text/event-stream');
});

test('a stream ends when its token expires', async () => {
  const { email, password } = await server.factories.createAgent();
  const { body: session } = await server.createClient().post('/auth/login', { email, password });
  const stream = await openEventStream(server.url, session);
  clock.advance(server.context.config.sessionLifetimeMs);
  assert.ok(await stream.waitForClose());
});

test('a stream ends when its token is revoked without a notification', async () => {
  const agent = await server.factories.createAgent();
  const stream = await openEventStream(server.url, agent);
  await server.queryRows('DELETE FROM sessions WHERE agent_id = $1', [agent.id]);
  assert.ok(await stream.waitForClose());
});

test("a stream beyond the agent's limit replaces the oldest", async () => {
  const agent = await server.factories.createAgent();
  const streams = [];
  for (let index = 0; index <= config.maxStreamsPerAgent; index += 1) {
    streams.push(await openEventStream(server.url, agent));
  }
  await waitForHeartbeats(streams.at(-1));
  assert.deepEqual(
    streams.map(({ isClosed }) => isClosed),
    [true, false, false],
  );
});

test('a stream that its client closed does not count towards the limit', async () => {
  const agent = await server.factories.createAgent();
  const oldest = await openEventStream(server.url, agent);
  (await openEventStream(server.url, agent)).response.destroy();
  await waitForHeartbeats(oldest);
  await waitForHeartbeats(await openEventStream(server.url, agent));
  assert.equal(oldest.isClosed, false);
});

test('a client that stops reading is disconnected at the buffer limit', async (t) => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  t.after(() => httpServer.close().closeAllConnections());
  await once(httpServer, 'listening');
  get(`http://127.0.0.1:${httpServer.address().port}`, (incoming) => incoming.pause());
  const [, response] = await once(httpServer, 'request');

  const stream = startStream(response, () => {});
  const text = 'x'.repeat(MAX_BUFFERED_BYTES / 4);
  while (!response.destroyed) {
    assert.ok(response.writableLength < 2 * MAX_BUFFERED_BYTES);
    stream.write(text);
    await waitForNextTurn();
  }
});

test('stopping the hub ends its streams', async (t) => {
  t.after(server.restart);
  const stream = await openEventStream(server.url, await server.factories.createAgent());
  await server.context.eventHub.stop();
  assert.ok(await stream.waitForClose());
});

test('a stopped hub refuses new streams', async (t) => {
  t.after(server.restart);
  const { client } = await server.signIn();
  await server.context.eventHub.stop();
  assertError(await client.get('/events'), 503, 'service_unavailable');
});
