import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAILURE_LIMITS } from '../src/auth/rate-limits.js';
import { assertError, assertFieldErrors, setUpServer } from './support/index.js';

const NEW_PASSWORD = 'a new password';

const server = await setUpServer();

function changePassword(agent, overrides) {
  const body = { currentPassword: agent.password, newPassword: NEW_PASSWORD, ...overrides };
  return server.createClient(agent).post('/auth/password', body);
}

async function getSignInStatus({ email }, password) {
  return (await server.createClient().post('/auth/login', { email, password })).status;
}

async function getLeadListStatus({ token }) {
  return (await server.createClient({ token }).get('/leads')).status;
}

test('after a change only the new password signs in', async () => {
  const { agent } = await server.signIn();
  assert.equal((await changePassword(agent)).status, 204);
  assert.equal(await getSignInStatus(agent, NEW_PASSWORD), 200);
  assert.equal(await getSignInStatus(agent, agent.password), 401);
});

test("a change revokes only the agent's other tokens", async () => {
  const { agent } = await server.signIn();
  const otherPhone = { token: await server.factories.createSession(agent) };
  const colleague = await server.factories.createAgent({ branchId: agent.branchId });
  await changePassword(agent);
  const statuses = await Promise.all([agent, otherPhone, colleague].map(getLeadListStatus));
  assert.deepEqual(statuses, [200, 401, 200]);
});

test('changing a one-time password gives access to records', async () => {
  const { agent } = await server.signIn({ mustChangePassword: true });
  await changePassword(agent);
  assert.equal(await getLeadListStatus(agent), 200);
});

for (const [createOverrides, fieldErrors] of [
  [() => ({ currentPassword: 'not the password' }), { currentPassword: 'password_incorrect' }],
  [() => ({ newPassword: 'short' }), { newPassword: 'password_too_short' }],
  [({ password }) => ({ newPassword: password }), { newPassword: 'password_unchanged' }],
]) {
  test(`${JSON.stringify(fieldErrors)} leaves the password unchanged`, async () => {
    const { agent } = await server.signIn();
    assertFieldErrors(await changePassword(agent, createOverrides(agent)), fieldErrors);
    assert.equal(await getSignInStatus(agent, agent.password), 200);
  });
}

test('of two concurrent changes exactly one succeeds', async () => {
  const { agent } = await server.signIn();
  const responses = await Promise.all([
    changePassword(agent),
    changePassword(agent, { newPassword: 'another new password' }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).toSorted(), [204, 400]);
});

test('too many wrong current passwords are rate limited', async () => {
  const { agent } = await server.signIn();
  for (let index = 0; index < FAILURE_LIMITS.passwordChange; index += 1) {
    await changePassword(agent, { currentPassword: 'not the password' });
  }
  assertError(await changePassword(agent), 429, 'rate_limited');
});
