import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import {
  ACCOUNT_STATUSES,
  ACCOUNT_TYPES,
  AGENT_ROLES,
  ID_TYPES,
  INCOME_BANDS,
  INSTAKIT_STATUSES,
  LEAD_PRIORITIES,
  LEAD_SOURCES,
  LEAD_STATUSES,
  PRODUCT_CATEGORIES,
} from '@swagat/rules';
import { createTemporaryDatabase } from '../dev/databases.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { dumpTables } from './support/database-dump.js';
import { setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;
const { logger } = server.context;
const agent = await factories.createAgent();

test('concurrent runs on an empty database apply each migration once', async (t) => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const pool = createPool({ databaseUrl, logger });
  t.after(() => pool.end().then(drop));

  const results = await Promise.all([1, 2].map(() => migrateDatabase({ pool, logger })));
  const fileNames = results.flat().map((name) => `${name}.sql`);
  assert.deepEqual(fileNames, await readdir(MIGRATIONS_DIRECTORY));
});

test('a run on a migrated database changes nothing', async () => {
  const expectedTables = await dumpTables(server.pool);
  assert.deepEqual(await migrateDatabase({ pool: server.pool, logger }), []);
  assert.deepEqual(await dumpTables(server.pool), expectedTables);
});

for (const [constraintName, expectedValues] of Object.entries({
  agents_role_check: AGENT_ROLES,
  products_category_check: PRODUCT_CATEGORIES,
  leads_source_check: LEAD_SOURCES,
  leads_priority_check: LEAD_PRIORITIES,
  leads_status_check: LEAD_STATUSES,
  accounts_account_type_check: ACCOUNT_TYPES,
  accounts_status_check: ACCOUNT_STATUSES,
  accounts_id_type_check: ID_TYPES,
  accounts_income_band_check: INCOME_BANDS,
  instakits_status_check: INSTAKIT_STATUSES,
})) {
  test(`${constraintName} allows the values that the rules define`, async () => {
    const [{ definition }] = await server.queryRows(
      'SELECT pg_get_constraintdef(oid) AS definition FROM pg_constraint WHERE conname = $1',
      [constraintName],
    );
    assert.deepEqual(definition.match(/(?<=')\w+(?=')/g), expectedValues);
  });
}

test('the database refuses a second kit for an account', async () => {
  const { id: accountId } = await factories.createAccount(agent, { status: 'active' });
  await assert.rejects(
    factories.createKit(agent, { status: 'issued', accountId, issuedAt: new Date() }),
    {
      constraint: 'instakits_account_id_key',
    },
  );
});

test('the database refuses a second account for a lead', async () => {
  const { id: leadId } = await factories.createLead(agent);
  await factories.createAccount(agent, { leadId });
  await assert.rejects(factories.createAccount(agent, { leadId }), {
    constraint: 'accounts_lead_id_key',
  });
});

test('the database refuses kit numbers that differ only in case or hyphens', async () => {
  await factories.createKit(agent, { kitNumber: 'IK-0001' });
  await assert.rejects(factories.createKit(agent, { kitNumber: 'ik0001' }), {
    constraint: 'instakits_normalized_kit_number_key',
  });
});
