import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch, parseSearch } from '@swagat/rules';
import fc from 'fast-check';
import { encodeCursor } from '../src/database/paging.js';
import { assertFieldErrors, createTestClock, getItemIds, setUpServer } from './support/index.js';

const clock = createTestClock('2027-01-13T06:00:00Z');
const server = await setUpServer({ clock });

/** Signs in a new agent who has one lead for each of `overridesList`. */
async function signInWithLeads(...overridesList) {
  const { agent, client } = await server.signIn();
  const leads = await Promise.all(
    overridesList.map((overrides) => server.factories.createLead(agent, overrides)),
  );
  return { agent, client, leads, ids: leads.map(({ id }) => id) };
}

test('leads are listed newest first', async () => {
  const { client, ids } = await signInWithLeads(
    { createdAt: '2027-01-01Z' },
    { createdAt: '2027-01-02Z' },
  );
  assert.deepEqual(getItemIds(await client.get('/leads')), ids.toReversed());
});

test('pages return each lead once, even when all share a creation time', async () => {
  const { client, ids } = await signInWithLeads(...Array(6).fill({}));
  const pagedIds = [];
  let cursor;
  do {
    const response = await client.get('/leads', { limit: 2, cursor });
    pagedIds.push(...getItemIds(response));
    cursor = response.body.nextCursor;
  } while (cursor);
  assert.deepEqual(pagedIds, ids.toSorted().toReversed());
});

test('only the first page has totalCount, which counts the filtered rows', async () => {
  const { client } = await signInWithLeads(...Array(3).fill({ priority: 'high' }), {});
  const query = { priority: 'high', limit: 2 };
  const { body: firstPage } = await client.get('/leads', query);
  const { body: secondPage } = await client.get('/leads', {
    ...query,
    cursor: firstPage.nextCursor,
  });
  assert.deepEqual([firstPage.totalCount, secondPage.totalCount], [3, undefined]);
});

test('a lead added between pages does not shift the next page', async () => {
  const { agent, client, ids } = await signInWithLeads(
    { createdAt: '2027-01-01Z' },
    { createdAt: '2027-01-02Z' },
  );
  const { body: firstPage } = await client.get('/leads', { limit: 1 });
  await server.factories.createLead(agent);
  const secondPage = await client.get('/leads', { limit: 1, cursor: firstPage.nextCursor });
  assert.deepEqual(getItemIds(secondPage), [ids[0]]);
});

test('the priority and status filters combine', async () => {
  const { client, ids } = await signInWithLeads(
    { priority: 'high', status: 'contacted' },
    { priority: 'high' },
    { status: 'contacted' },
  );
  const response = await client.get('/leads', { priority: 'high', status: 'contacted' });
  assert.deepEqual(getItemIds(response), [ids[0]]);
});

test('convertedIn=today starts at midnight in bank time', async () => {
  const { client, ids } = await signInWithLeads(
    { status: 'converted', convertedAt: '2027-01-13T00:00:00.000+05:30' },
    { status: 'converted', convertedAt: '2027-01-12T23:59:59.999+05:30' },
  );
  assert.deepEqual(getItemIds(await client.get('/leads', { convertedIn: 'today' })), [ids[0]]);
});

for (const search of ['ANYA r', '0001', '+91 90000-12345']) {
  test(`the search "${search}" finds Ananya Rao, 9000012345`, async () => {
    const { client, ids } = await signInWithLeads({}, { fullName: 'Kavya', mobile: '9876598765' });
    assert.deepEqual(getItemIds(await client.get('/leads', { search })), [ids[0]]);
  });
}

for (const search of ['%', '_', '\\', 'ana%', 'ana_', 'ana\\']) {
  test(`the search "${search}" has no wildcard or escape character`, async () => {
    const { client, ids } = await signInWithLeads({ fullName: `Rao ${search} Sons` }, {});
    assert.deepEqual(getItemIds(await client.get('/leads', { search })), [ids[0]]);
  });
}

test('a search finds the same leads as matchesSearch, which the app uses offline', async () => {
  const names = ['Émile Rao', 'Anil D’Souza', 'मीरा 12', 'A_1% \\', 'RAO rao'];
  const { client, leads } = await signInWithLeads(
    ...names.map((fullName, index) => ({ fullName, mobile: `90${index}0012345` })),
  );
  const searches = fc.array(fc.constantFrom(..."éÉraoRD'’ मी12१9%_\\-"), { maxLength: 3 });
  const property = fc.asyncProperty(searches, async (characters) => {
    const search = characters.join('');
    const expectedLeads = leads.filter((lead) => matchesSearch(lead, parseSearch(search)));
    const foundIds = getItemIds(await client.get('/leads', { search }));
    assert.deepEqual(new Set(foundIds), new Set(expectedLeads.map(({ id }) => id)));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

const CURSOR_ID = '00000000-0000-4000-8000-000000000000';

for (const [name, query, expectedErrors] of [
  ['a limit over 100', { limit: 101 }, { limit: 'invalid' }],
  ['a repeated filter', { status: ['new', 'lost'] }, { status: 'invalid' }],
  ['a search with NUL', { search: 'a\0' }, { search: 'invalid_characters' }],
  ['a search over 100 characters', { search: 'a'.repeat(101) }, { search: 'too_long' }],
  ['a cursor that is not JSON', { cursor: 'abc' }, { cursor: 'invalid' }],
  [
    'a cursor in the year 0',
    { cursor: encodeCursor(['0000-01-01T00:00:00.000Z', CURSOR_ID]) },
    { cursor: 'invalid' },
  ],
  [
    'a cursor with 300 fraction digits',
    { cursor: encodeCursor([`2027-01-01T00:00:00.${'1'.repeat(300)}Z`, CURSOR_ID]) },
    { cursor: 'invalid' },
  ],
]) {
  test(`${name} is a 400`, async () => {
    const { client } = await server.signIn();
    assertFieldErrors(await client.get('/leads', query), expectedErrors);
  });
}
