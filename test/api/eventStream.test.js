import { openEventStream } from '../../api/eventStream';
import { registerCleanup } from '../support/cleanup';

const READY_EVENT = 'event: ready\ndata: {}\n\n';
const MAX_BACKOFF_MS = 30_000;

beforeEach(() => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
});

/** Returns a response whose body yields what `write` receives, and fails when `signal` aborts. */
function createConnection(status, signal) {
  let pendingRead;
  signal.addEventListener('abort', () => pendingRead?.reject(new Error('Aborted')));
  const read = () => new Promise((resolve, reject) => (pendingRead = { resolve, reject }));

  function deliver(chunk) {
    pendingRead.resolve(chunk);
    return jest.advanceTimersByTimeAsync(0);
  }

  return {
    signal,
    response: { status, ok: status === 200, body: { getReader: () => ({ read }) } },
    write: (text) => deliver({ done: false, value: Buffer.from(text) }),
    end: () => deliver({ done: true }),
  };
}

async function openStream({ status = 200 } = {}) {
  const connections = [];
  const handlers = { onChanges: jest.fn(), onGap: jest.fn(), onUnauthorized: jest.fn() };
  const fetchStream = jest.fn(async (url, { signal }) => {
    connections.push(createConnection(status, signal));
    return connections[connections.length - 1].response;
  });
  const close = openEventStream({ fetchStream, apiUrl: '', token: 'secret', ...handlers });
  registerCleanup(close);
  await jest.advanceTimersByTimeAsync(0);
  return { connections, fetchStream, close, ...handlers };
}

test('the token is sent in a header, not in the URL', async () => {
  const { fetchStream } = await openStream();

  const [url, { headers }] = fetchStream.mock.calls[0];

  expect([url, headers.Authorization]).toEqual(['/events', 'Bearer secret']);
});

test('a change event that is split across chunks is reported once', async () => {
  const { connections, onChanges } = await openStream();

  await connections[0].write('event: change\ndata: {"changes":[{"resou');
  await connections[0].write('rce":"leads"}]}\n\n');

  expect(onChanges.mock.calls).toEqual([[[{ resource: 'leads' }]]]);
});

test.each([
  ['ready', true],
  ['resync', false],
])('a %s event is reported as a gap', async (eventName, isFirstConnection) => {
  const { connections, onGap } = await openStream();

  await connections[0].write(`event: ${eventName}\ndata: {}\n\n`);

  expect(onGap.mock.calls).toEqual([[{ isFirstConnection }]]);
});

test('heartbeats keep the connection open', async () => {
  const { connections } = await openStream();

  for (let index = 0; index < 10; index += 1) {
    await jest.advanceTimersByTimeAsync(20_000);
    await connections[0].write(':\n\n');
  }

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([false]);
});

test('a connection without heartbeats is replaced', async () => {
  const { connections } = await openStream();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a stream that ends is reopened, and the gap is reported', async () => {
  const { connections, onGap } = await openStream();

  await connections[0].end();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  await connections[1].write(READY_EVENT);

  expect(onGap.mock.calls).toEqual([[{ isFirstConnection: false }]]);
});

test('a failing server is retried with backoff', async () => {
  const { connections } = await openStream({ status: 503 });

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  // Delays of 1, 2, 4, 8 and 16 s, each shortened by up to a half.
  expect([5, 6]).toContain(connections.length);
});

test('a 401 is reported once and ends the stream', async () => {
  const { connections, onUnauthorized } = await openStream({ status: 401 });

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(1);
});

test('closing aborts the request and opens no other', async () => {
  const { connections, close } = await openStream();

  close();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
