import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PURGE_TASK_NAME } from '../src/auth/purge.js';
import { FAILURE_LIMITS, listSignInCounters } from '../src/auth/rate-limits.js';
import { listTablesContaining, runAdminCommand } from './support/admin.js';
import { createApiClient } from './support/api-client.js';
import { assertError, setUpServer, waitUntil } from './support/index.js';

const server = await setUpServer({ config: { trustedProxies: ['127.0.0.1'] } });
const { createAgent } = server.factories;

/** The addresses appear only in a header, as a proxy would report them. */
function createClientAt(address, token) {
  const headers = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': address };
  return createApiClient(server.url, token, { headers });
}

function signIn({ email, password }, address = '192.0.2.1') {
  return createClientAt(address).post('/auth/login', { email, password });
}

function repeatInParallel(count, send) {
  return Promise.all(Array.from({ length: count }, send));
}

function failSignIn({ email }, address, count = FAILURE_LIMITS.emailAndAddress) {
  return repeatInParallel(count, () => signIn({ email, password: 'wrong' }, address));
}

test('after 10 wrong passwords even the right one gets a 429 with Retry-After', async () => {
  const agent = await createAgent();
  await failSignIn(agent);

  const response = await signIn(agent);

  assertError(response, 429, 'rate_limited');
  assert.match(response.headers['retry-after'], /^[1-9]\d{0,2}$/);
});

test('parallel guesses cannot exceed the limit', async () => {
  const responses = await failSignIn(await createAgent(), '192.0.2.1', 25);
  assert.equal(responses.filter(({ status }) => status === 401).length, 10);
});

test('an unknown e-mail address is limited in the same way', async () => {
  const unknownAgent = { email: 'nobody@example.com', password: 'wrong' };
  await failSignIn(unknownAgent);
  assertError(await signIn(unknownAgent), 429, 'rate_limited');
});

test("one agent's repeated failures do not lock out a colleague at the same address", async () => {
  await failSignIn(await createAgent(), '192.0.2.2', FAILURE_LIMITS.address + 1);
  assert.equal((await signIn(await createAgent(), '192.0.2.2')).status, 200);
});

test('guesses from one address do not lock the agent out elsewhere', async () => {
  const agent = await createAgent();
  await failSignIn(agent, '192.0.2.3', FAILURE_LIMITS.email + 1);
  assert.equal((await signIn(agent, '192.0.2.4')).status, 200);
});

test('guesses at one e-mail address from many addresses are limited', async () => {
  const agent = await createAgent();
  for (let index = 0; index < 5; index += 1) await failSignIn(agent, `198.51.100.${index}`);
  assertError(await signIn(agent, '198.51.100.99'), 429, 'rate_limited');
});

test('guesses at many e-mail addresses from one address are limited', async () => {
  await failSignIn({ email: 'first@example.com' }, '192.0.2.5', 1);
  const [, { key, limit }] = listSignInCounters(server.context, '', '192.0.2.5');
  await server.queryRows('UPDATE rate_limits SET points = $1 WHERE key = $2', [limit, key]);
  assertError(await signIn(await createAgent(), '192.0.2.5'), 429, 'rate_limited');
});

test('successful sign-ins do not count', async () => {
  const agent = await createAgent();
  await repeatInParallel(FAILURE_LIMITS.emailAndAddress, () => signIn(agent));
  assert.equal((await signIn(agent)).status, 200);
});

test('the counters persist across a restart, because they are in the database', async () => {
  const agent = await createAgent();
  await failSignIn(agent);
  await server.restart();
  assertError(await signIn(agent), 429, 'rate_limited');
});

test('the limit ends with its window', async () => {
  const agent = await createAgent();
  await failSignIn(agent);
  await server.queryRows('UPDATE rate_limits SET expire = 1');
  assert.equal((await signIn(agent)).status, 200);
});

test('reset-password ends the limit', async () => {
  const agent = await createAgent();
  await failSignIn(agent);
  const output = await runAdminCommand(server, 'reset-password', agent.email);
  assert.equal((await signIn({ ...agent, password: output.split(' ').at(-1) })).status, 200);
});

test('the counters hold no e-mail or IP address', async () => {
  await failSignIn({ email: 'typo@example.com' }, '192.0.2.77', 1);
  assert.deepEqual(await listTablesContaining(server.pool, ['typo@', '192.0.2.77']), []);
});

test('wrong current passwords in a password change are limited', async () => {
  const client = createClientAt('192.0.2.1', (await createAgent()).token);
  const body = { currentPassword: 'wrong', newPassword: 'a new password' };
  await repeatInParallel(FAILURE_LIMITS.passwordChange, () => client.post('/auth/password', body));
  assertError(await client.post('/auth/password', body), 429, 'rate_limited');
});

test('the purge job deletes expired sessions and counters, and keeps valid sessions', async () => {
  const [expiredAgent, activeAgent] = [await createAgent(), await createAgent()];
  await failSignIn(expiredAgent, '192.0.2.1', 1);
  await server.queryRows('UPDATE rate_limits SET expire = 1');
  await server.queryRows(
    "UPDATE sessions SET expires_at = now() - interval '1 minute' WHERE agent_id = $1",
    [expiredAgent.id],
  );

  await server.queryRows('SELECT graphile_worker.add_job($1)', [PURGE_TASK_NAME]);

  await waitUntil(async () => (await server.queryRows('SELECT FROM rate_limits')).length === 0);
  const sessions = await server.queryRows(
    'SELECT agent_id FROM sessions WHERE agent_id = ANY ($1)',
    [[expiredAgent.id, activeAgent.id]],
  );
  assert.deepEqual(sessions, [{ agent_id: activeAgent.id }]);
});
