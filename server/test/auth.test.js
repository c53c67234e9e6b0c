import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertFieldErrors, createTestClock, setUpServer } from './support/index.js';

const clock = createTestClock('2027-01-11T06:00:00Z');
const server = await setUpServer({ clock });
const { factories } = server;

function signIn({ email, password }) {
  return server.createClient().post('/auth/login', { email, password });
}

test('sign-in returns the agent, the branch and the time zone', async () => {
  const branch = await factories.createBranch();
  const agent = await factories.createAgent({ branchId: branch.id });
  const { body } = await signIn(agent);
  assert.deepEqual([body.agent.id, body.branch, body.timeZone], [agent.id, branch, 'Asia/Kolkata']);
});

test('the token of a sign-in authenticates /me', async () => {
  const { body: session } = await signIn(await factories.createAgent());
  const { body: profile } = await server.createClient(session).get('/me');
  assert.deepEqual({ ...profile, token: session.token }, session);
});

test('the e-mail address is trimmed and compared without case', async () => {
  const agent = await factories.createAgent();
  const response = await signIn({ ...agent, email: ` ${agent.email.toUpperCase()} ` });
  assert.equal(response.status, 200);
});

test('a wrong password is a 401 "Invalid credentials"', async () => {
  const response = await signIn({ ...(await factories.createAgent()), password: 'incorrect' });
  assertError(response, 401, 'invalid_credentials');
  assert.equal(response.body.message, 'Invalid credentials');
});

for (const email of ['unknown@example.com', 'not an address', 'nul\0@example.com']) {
  test(`the e-mail address ${JSON.stringify(email)} is refused like a wrong password`, async () => {
    assertError(await signIn({ email, password: 'incorrect' }), 401, 'invalid_credentials');
  });
}

test('sign-in without a body names the missing fields', async () => {
  const response = await server.createClient().post('/auth/login');
  assertFieldErrors(response, { email: 'required', password: 'required' });
});

test('a deactivated agent cannot sign in', async () => {
  const agent = await factories.createAgent({ deactivatedAt: clock.now() });
  assertError(await signIn(agent), 401, 'invalid_credentials');
});

test("a deactivated agent's token is refused", async () => {
  const { client } = await server.signIn({ deactivatedAt: clock.now() });
  assertError(await client.get('/me'), 401, 'unauthenticated');
});

test('an unknown token is refused', async () => {
  assertError(await server.createClient({ token: 'unknown' }).get('/me'), 401, 'unauthenticated');
});

test('a token expires after the session lifetime', async () => {
  const { body: session } = await signIn(await factories.createAgent());
  const client = server.createClient(session);
  clock.advance(server.context.config.sessionLifetimeMs - 1);
  assert.equal((await client.get('/me')).status, 200);
  clock.advance(1);
  assertError(await client.get('/me'), 401, 'unauthenticated');
});

test('sign-out revokes only the token that it carries', async () => {
  const { agent, client } = await server.signIn();
  const otherClient = server.createClient((await signIn(agent)).body);
  assert.equal((await client.post('/auth/logout')).status, 204);
  assertError(await client.get('/me'), 401, 'unauthenticated');
  assert.equal((await otherClient.get('/me')).status, 200);
});

test('an agent with a one-time password can read /me but no records', async () => {
  const { client } = await server.signIn({ mustChangePassword: true });
  assert.equal((await client.get('/me')).body.agent.mustChangePassword, true);
  assertError(await client.get('/leads'), 403, 'password_change_required');
});
