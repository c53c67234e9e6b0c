import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ACCOUNT_STATUSES, LEAD_STATUSES } from '@swagat/rules';
import { createTemporaryDatabase } from '../dev/databases.js';
import { LOGINS } from '../dev/sample-data/staff.js';
import { createApiClient } from './support/api-client.js';
import { setUpServer, waitUntil } from './support/index.js';

const ENTRY_FILE = fileURLToPath(new URL('../dev/index.js', import.meta.url));

/** Resolves to `{ url, stop }` once the entry listens, or to `{ exitCode, output }` if it exits. */
async function startEntry(databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, PORT: '0' };
  const child = spawn(process.execPath, [ENTRY_FILE], { env });
  const closing = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  await waitUntil(() => output.includes('Logins:') || child.exitCode !== null);
  if (child.exitCode !== null) return { exitCode: (await closing)[0], output };
  return { url: /http:\S+/.exec(output)[0], stop: () => child.kill() && closing };
}

async function signIn({ url }, login) {
  const { body } = await createApiClient(url).post('/auth/login', login);
  return createApiClient(url, body.token);
}

const foreignServer = await setUpServer();

// The entry has to create the database, so only its name is kept.
const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
await dropDatabase();
const entry = await startEntry(databaseUrl);
after(() => entry.stop().then(dropDatabase));

for (const [role, login] of Object.entries(LOGINS)) {
  test(`the ${role} login has at least 20 available kits`, async () => {
    const client = await signIn(entry, login);
    assert.ok((await client.get('/instakits', { status: 'available' })).body.totalCount >= 20);
  });
}

test('the newAgent login has no leads, drafts or accounts', async () => {
  const client = await signIn(entry, LOGINS.newAgent);
  for (const path of ['/leads', '/drafts', '/accounts']) {
    assert.equal((await client.get(path)).body.totalCount, 0);
  }
});

for (const [path, expectedStatuses] of [
  ['/leads', LEAD_STATUSES],
  ['/accounts', ACCOUNT_STATUSES],
]) {
  test(`the agent login has ${path} in every status`, async () => {
    const { body } = await (await signIn(entry, LOGINS.agent)).get(path, { limit: 100 });
    assert.deepEqual(new Set(body.items.map(({ status }) => status)), new Set(expectedStatuses));
  });
}

test('a second start adds no sample data', async (t) => {
  const countLeads = async (server) =>
    (await (await signIn(server, LOGINS.agent)).get('/leads')).body.totalCount;
  const expectedCount = await countLeads(entry);
  const secondEntry = await startEntry(databaseUrl);
  t.after(secondEntry.stop);
  assert.equal(await countLeads(secondEntry), expectedCount);
});

test('a database with other agents is refused', async () => {
  await foreignServer.factories.createAgent();
  const { exitCode, output } = await startEntry(foreignServer.databaseUrl);
  assert.equal(exitCode, 1);
  assert.match(output, /not sample data/);
});

test('an unreachable PostgreSQL gets one line that names DATABASE_URL', async () => {
  const { exitCode, output } = await startEntry(
    'postgres:///swagat?host=/nonexistent-socket-directory',
  );
  assert.equal(exitCode, 1);
  assert.match(output, /^.*DATABASE_URL.*\n$/);
});
