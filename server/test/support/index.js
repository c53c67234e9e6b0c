import assert from 'node:assert/strict';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestServer } from './test-server.js';

export { createApplicationValues } from './test-server.js';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/**
 * As `startTestServer`, stopped after the file's tests. Adds `signIn(overrides)`, which creates an
 * agent and returns `{ agent, client }`, and `queryRows(text, values)`.
 */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  after(() => server.stop());
  return Object.assign(server, {
    async signIn(overrides) {
      const agent = await server.factories.createAgent(overrides);
      return { agent, client: server.createClient(agent) };
    },
    queryRows: async (text, values) => (await server.pool.query(text, values)).rows,
  });
}

/** Returns a clock that is frozen until `set` or `advance` is called. */
export function createTestClock(startTime) {
  let nowMs = new Date(startTime).getTime();
  return {
    now: () => new Date(nowMs),
    set: (time) => void (nowMs = new Date(time).getTime()),
    advance: (durationMs) => void (nowMs += durationMs),
  };
}

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}

export function assertError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

export function assertFieldErrors(response, fieldErrors) {
  assertError(response, 400, 'validation_failed');
  assert.deepEqual(response.body.fieldErrors, fieldErrors);
}

/** Returns the ids of a list response's items, in order. */
export function getItemIds(response) {
  return response.body.items.map(({ id }) => id);
}
