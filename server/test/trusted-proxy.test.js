import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpServer } from './support/index.js';

const serverBehindLoopback = await setUpServer({ config: { trustedProxies: ['127.0.0.1'] } });
const serverBehindOtherProxy = await setUpServer({ config: { trustedProxies: ['192.0.2.1'] } });

async function getProfileStatus(server, headers) {
  const { token } = await server.factories.createAgent();
  const options = { headers: { Authorization: `Bearer ${token}`, ...headers } };
  return (await fetch(`${server.url}/me`, options)).status;
}

test('a request that a trusted proxy received over HTTPS is served', async () => {
  assert.equal(await getProfileStatus(serverBehindLoopback, { 'X-Forwarded-Proto': 'https' }), 200);
});

test('a request that a trusted proxy received over HTTP is refused', async () => {
  assert.equal(await getProfileStatus(serverBehindLoopback, { 'X-Forwarded-Proto': 'http' }), 403);
});

test('X-Forwarded-Proto from any other address is ignored', async () => {
  const headers = { 'X-Forwarded-Proto': 'https' };
  assert.equal(await getProfileStatus(serverBehindOtherProxy, headers), 403);
});

test("a load balancer's health check needs no HTTPS", async () => {
  assert.equal((await serverBehindOtherProxy.createClient().get('/health')).status, 200);
});
