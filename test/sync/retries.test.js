import { ApiError } from '../../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { createCommandQueue } from '../../sync/commandQueue';
import { createCommandSender } from '../../sync/commandSender';
import { createConnection } from '../../sync/connection';
import { openEncryptedStorage } from '../../sync/encryptedStorage';
import { createSnapshotStore } from '../../sync/snapshotStore';
import { createObservable } from '../../utils/observable';
import { registerCleanup } from '../support/cleanup';
import { createTestDevice } from '../support/testDevice';
import { createNewRecord, saveLead } from './inputs';

beforeEach(() => {
  jest.useFakeTimers();
  // Without jitter, each backoff delay has its full length.
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  registerCleanup(() => {
    random.mockRestore();
    jest.useRealTimers();
  });
});

/** Queues one new lead, whose requests go to `createLead`. */
async function startSender(createLead) {
  const services = createTestDevice().createServices();
  const { commands: collection } = await openEncryptedStorage(services, 'agent');
  const { createId, crashReporter } = services;
  const reportError = crashReporter.recordError;
  const queue = createCommandQueue({ collection, createId, reportError });
  const sender = createCommandSender({
    queue,
    connection: { isOnline: createObservable(true) },
    sendContext: { api: { createLead } },
    onAnswer: () => {},
    reportError,
  });
  registerCleanup(sender.start());
  const command = await queue.enqueue(saveLead(createNewRecord()));
  await jest.advanceTimersByTimeAsync(0);
  return { queue, sender, command };
}

const rejectWith = (fields) => jest.fn().mockRejectedValue(new ApiError(fields));

describe('the sender', () => {
  test.each([
    { code: 'network_error' },
    { code: 'timeout' },
    { code: 'rate_limited', status: 429 },
    { code: 'internal_error', status: 500 },
  ])('repeats the same request after $code', async (fields) => {
    const createLead = rejectWith(fields);
    await startSender(createLead);

    await jest.advanceTimersToNextTimerAsync();

    const [first, second] = createLead.mock.calls;
    expect(second).toEqual(first);
  });

  test('doubles the delay up to 30 s', async () => {
    const createLead = rejectWith({ code: 'network_error' });
    await startSender(createLead);
    const delaysMs = [];

    for (let index = 0; index < 7; index += 1) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysMs.push(Date.now() - startMs);
    }

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test('retries without a limit', async () => {
    const createLead = rejectWith({ code: 'internal_error', status: 500 });
    const { queue, command } = await startSender(createLead);
    for (let index = 0; index < 100; index += 1) await jest.advanceTimersToNextTimerAsync();

    createLead.mockResolvedValue({ id: command.recordId, version: 1 });
    await jest.advanceTimersToNextTimerAsync();

    expect(queue.findCommand(command.id).result).not.toBeNull();
  });

  test('does not repeat a refused request', async () => {
    const createLead = rejectWith({ code: 'validation_failed', status: 400 });
    await startSender(createLead);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(createLead).toHaveBeenCalledTimes(1);
  });

  test('skips the backoff delay on "Send now"', async () => {
    const createLead = rejectWith({ code: 'network_error' });
    const { sender } = await startSender(createLead);

    sender.sendNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(createLead).toHaveBeenCalledTimes(2);
  });

  test('stops a form from waiting after the request timeout, and keeps its command', async () => {
    const { queue, sender, command } = await startSender(() => new Promise(() => {}));
    const waiting = sender.waitForAttempt(command).catch((error) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await waiting).toMatchObject({ code: 'timeout' });
    expect(queue.findCommand(command.id)).toMatchObject({ result: null, error: null });
  });
});

describe('the connection', () => {
  function startConnection() {
    const device = createTestDevice();
    const probeServer = jest.fn(async () => connection.reportReachability(false));
    const connection = createConnection({ network: device.createServices().network, probeServer });
    registerCleanup(connection.start());
    connection.reportReachability(false);
    return { device, probeServer };
  }

  test('probes an unreachable server with backoff', async () => {
    const { probeServer } = startConnection();

    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(probeServer).toHaveBeenCalledTimes(3);
  });

  test('sends no probe in airplane mode', async () => {
    const { device, probeServer } = startConnection();

    device.setConnected(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(probeServer).not.toHaveBeenCalled();
  });
});

test('a change during a slow snapshot download causes another download', async () => {
  const response = { products: [] };
  const getOfflineSnapshot = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, 50_000, response)),
  );
  const snapshotStore = createSnapshotStore({
    api: { getOfflineSnapshot },
    queue: { commands: createObservable([]) },
    readCache: { write: async () => false },
    onRefreshed: () => {},
  });
  registerCleanup(snapshotStore.start());
  snapshotStore.refresh();

  snapshotStore.scheduleRefresh();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getOfflineSnapshot).toHaveBeenCalledTimes(2);
});
