// Sends valid requests with some parts replaced by bad values to every operation in openapi.yaml.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeCursor } from '../src/database/paging.js';
import { createApplicationValues, setUpServer } from './support/index.js';
import { openApiDocument } from './support/openapi-contract.js';
import { ALL_WRITES } from './support/write-requests.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270111);
const RUN_COUNT_PER_PART = Number(process.env.PROPERTY_RUN_COUNT ?? 6);

const server = await setUpServer();
const { factories } = server;

const BOUNDARY_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀\udc00', '%', '\\', "'", '{', '__proto__', 'constructor'],
  ...['0000-01-01', '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-30', '-1'],
  ...['1e400', '2147483648', '999999999999.999', '٩'.repeat(10), 'x'.repeat(5001), 'ﬃ'.repeat(100)],
  '00000000-0000-0000-0000-000000000000',
];
const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...BOUNDARY_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: textArbitrary },
  { weight: 1, arbitrary: fc.constantFrom(undefined, null, true, -1, 0, 0.5, 2 ** 31, 1e21, {}) },
  { weight: 1, arbitrary: fc.array(textArbitrary, { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);
const cursorArbitrary = fc
  .oneof(fc.tuple(textArbitrary, fc.uuid({ version: 4 })), fc.tuple(textArbitrary), valueArbitrary)
  .map((key) => encodeCursor(key ?? null));

function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns the path of every property of `schema`, at any depth. */
function listPropertyPaths(schema) {
  const { properties = {}, allOf = [], anyOf = [], oneOf = [] } = resolveSchema(schema);
  const ownPaths = Object.entries(properties).flatMap(([name, property]) => [
    [name],
    ...listPropertyPaths(property).map((path) => [name, ...path]),
  ]);
  return [...ownPaths, ...[...allOf, ...anyOf, ...oneOf].flatMap(listPropertyPaths)];
}

/** Returns the arbitrary of `{ path, value }`, where `path` leads into a request. */
function createMutationArbitrary({ parameters = [], requestBody }) {
  const mutate = (path, value) => fc.record({ path: fc.constant(path), value });
  const mutations = [mutate(['query', 'unknown'], textArbitrary)];
  for (const { name, in: location, schema } of parameters) {
    const choices = resolveSchema(schema).enum;
    if (choices) mutations.push(mutate([location, name], fc.constantFrom(...choices)));
    mutations.push(mutate([location, name], name === 'cursor' ? cursorArbitrary : valueArbitrary));
  }
  if (requestBody) {
    const paths = [[], ...listPropertyPaths(requestBody.content['application/json'].schema)];
    mutations.push(...paths.map((path) => mutate(['body', ...path], valueArbitrary)));
    mutations.push(mutate(['rawBody'], textArbitrary));
  }
  return { arbitrary: fc.oneof(...mutations), partCount: mutations.length };
}

function replaceAtPath(target, [key, ...path], value) {
  return key === undefined
    ? value
    : { ...target, [key]: replaceAtPath(target?.[key], path, value) };
}

/** Requests that succeed, so that a bad value gets as far as the service and the database. */
const VALID_REQUESTS = {
  ...ALL_WRITES,
  'post /auth/login': (_, { email, password }) => ({ body: { email, password } }),
  'post /auth/password': (_, { password }) => ({
    body: { currentPassword: password, newPassword: 'a new password' },
  }),
  'post /mobile-lookups': () => ({ body: { mobile: '9000012345' } }),
  'put /drafts/{id}': () => ({ body: { version: 0, ...createApplicationValues() } }),
  'post /follow-ups': ALL_WRITES['post /follow-ups on a lead'],
  'patch /follow-ups/{id}': ALL_WRITES['patch /follow-ups/{id} with next'],
};

async function createValidRequest(method, template) {
  const agent = await factories.createAgent({ role: 'supervisor' });
  const { path, body } =
    (await VALID_REQUESTS[`${method} ${template}`]?.(factories, agent, agent)) ?? {};
  const header = { authorization: `Bearer ${agent.token}`, 'content-type': 'application/json' };
  return { path: { id: path?.split('/')[2] ?? randomUUID() }, query: {}, header, body };
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}

async function sendRequest(method, template, { path, query, header, body, rawBody }) {
  const queryText = Object.entries(query)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeValue(item)}`))
    .join('&');
  const { 'idempotency-key': key = randomUUID(), ...headers } = header;
  const url = `${server.url}${template.replace('{id}', () => encodeValue(path.id))}?${queryText}`;
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: { ...headers, 'idempotency-key': encodeValue(key) },
    body: rawBody ?? JSON.stringify(body),
  });
  await response.body?.cancel();
  return response.status;
}

for (const [template, operations] of Object.entries(openApiDocument.paths)) {
  for (const [method, operation] of Object.entries(operations)) {
    if (method !== 'get') {
      test(`${method.toUpperCase()} ${template} accepts its request before mutation`, async () => {
        const status = await sendRequest(
          method,
          template,
          await createValidRequest(method, template),
        );
        assert.ok(status < 300, `Status ${status}`);
      });
    }

    test(`${method.toUpperCase()} ${template} answers no malformed request with a 5xx`, async () => {
      const { arbitrary, partCount } = createMutationArbitrary(operation);
      const mutationsArbitrary = fc.array(arbitrary, { minLength: 1, maxLength: 2 });
      const property = fc.asyncProperty(mutationsArbitrary, async (mutations) => {
        const request = mutations.reduce(
          (current, { path, value }) => replaceAtPath(current, path, value),
          await createValidRequest(method, template),
        );
        const status = await sendRequest(method, template, request);
        assert.ok(status < 500, `Status ${status}`);
      });
      await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT_PER_PART * partCount });
    });
  }
}
