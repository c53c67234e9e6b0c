import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { SAMPLE_PRODUCTS } from '../dev/products.js';
import { assertError, assertFieldErrors, getItemIds, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

const server = await setUpServer();
const { agent, client } = await server.signIn();

test('/health answers GET and HEAD without a token', async () => {
  assert.deepEqual((await server.createClient().get('/health')).body, { status: 'ok' });
  assert.equal((await supertest(server.url).head('/health')).status, 200);
});

test('/products lists the whole catalogue', async () => {
  const { body } = await client.get('/products');
  assert.deepEqual(new Set(body.items), new Set(SAMPLE_PRODUCTS));
});

test("/branches includes the caller's branch", async () => {
  assert.ok(getItemIds(await client.get('/branches')).includes(agent.branchId));
});

test('responses are not cacheable', async () => {
  assert.equal((await client.get('/leads')).headers['cache-control'], 'no-store');
});

async function getLeadListEncoding(acceptedEncoding) {
  const { agent: owner } = await server.signIn();
  await server.factories.createLead(owner, { notes: 'Call again. '.repeat(100) });
  const response = await supertest(server.url)
    .get('/leads')
    .auth(owner.token, { type: 'bearer' })
    .set('Accept-Encoding', acceptedEncoding);
  assert.equal(response.body.totalCount, 1);
  return response.headers['content-encoding'];
}

test('a long response is compressed for a client that accepts gzip', async () => {
  assert.equal(await getLeadListEncoding('br, gzip'), 'gzip');
});

test('a long response is not compressed for a client that refuses gzip', async () => {
  assert.equal(await getLeadListEncoding('gzip;q=0'), undefined);
});

test('an unknown route is a 404 in the error format', async () => {
  assertError(await supertest(server.url).get('/unknown'), 404, 'not_found');
});

test('a body that is not JSON is a 400', async () => {
  const response = await supertest(server.url).post('/auth/login').type('json').send('{"email":');
  assertError(response, 400, 'malformed_request');
});

test('a body that is not an object is a 400', async () => {
  assertFieldErrors(await client.post('/leads', []), { body: 'invalid' });
});

test('a body over the size limit is a 413', async () => {
  const response = await client.post('/leads', createLeadBody({ notes: 'x'.repeat(300_000) }));
  assertError(response, 413, 'payload_too_large');
});

test('an oversized field within the body limit is a 400 that names it', async () => {
  const response = await client.post('/leads', createLeadBody({ mobile: '9'.repeat(100_000) }));
  assertFieldErrors(response, { mobile: 'too_long' });
});

test('a deeply nested unknown field is ignored, also with an Idempotency-Key', async () => {
  const nestedJson = '['.repeat(50_000) + ']'.repeat(50_000);
  const response = await supertest(server.url)
    .post('/leads')
    .auth(agent.token, { type: 'bearer' })
    .set('Idempotency-Key', 'nested')
    .type('json')
    .send(JSON.stringify(createLeadBody({ unknown: [] })).replace('[]', nestedJson));
  assert.equal(response.status, 201);
});

for (const [name, marks] of [
  ['adjacent', '\u0301'.repeat(31)],
  ['separated by invisible characters', '\u0301\u200b'.repeat(31)],
]) {
  test(`31 combining marks, ${name}, are a field error`, async () => {
    const response = await client.post('/leads', createLeadBody({ notes: `a${marks}` }));
    assertFieldErrors(response, { notes: 'invalid_characters' });
  });
}

test('a wrong type is a 400 that names the field', async () => {
  const response = await client.post('/leads', createLeadBody({ mobile: 9000012345 }));
  assertFieldErrors(response, { mobile: 'invalid' });
});

test('an id that is not a UUID is a 400', async () => {
  assertFieldErrors(await client.get('/leads/123'), { id: 'invalid' });
});

test('a path with invalid percent-encoding is a 400', async () => {
  assertError(await client.get('/leads/%E0%A4'), 400, 'malformed_request');
});

test('an Idempotency-Key over 128 characters is a 400', async () => {
  const response = await client.post('/leads', createLeadBody(), { key: 'k'.repeat(129) });
  assertFieldErrors(response, { 'idempotency-key': 'invalid' });
});
