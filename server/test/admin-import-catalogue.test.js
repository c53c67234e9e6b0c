import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertChangesNothing,
  assertRefused,
  getSamplePath,
  importLines,
  OPERATOR_NAME,
  runAdminCommand,
} from './support/admin.js';
import { openEventStream } from './support/event-stream.js';
import { setUpServer } from './support/index.js';

const server = await setUpServer();

function importBranches(rows, ...options) {
  return importLines(server, 'branches', ['code,name,city', ...rows], ...options);
}

function importProducts(...rows) {
  return importLines(server, 'products', ['code,name,category,account_types', ...rows]);
}

async function getAccountTypes(productId) {
  const { client } = await server.signIn();
  const { body } = await client.get('/products');
  return body.items.find(({ id }) => id === productId).accountTypes;
}

test('importing a file again changes nothing', async () => {
  await runAdminCommand(server, 'import-branches', getSamplePath('branches'));
  const output = await runAdminCommand(server, 'import-branches', getSamplePath('branches'));
  assert.equal(output, 'Rows: create 0, update 0, unchanged 3, skip 0.');
});

test('a branch is matched by its code, in any case, and keeps its id', async () => {
  const { id } = await server.factories.createBranch({ code: 'DEL-1' });

  await importBranches(['del-1,Karol Bagh,Delhi']);

  const rows = await server.queryRows("SELECT id, name FROM branches WHERE code = 'DEL-1'");
  assert.deepEqual(rows, [{ id, name: 'Karol Bagh' }]);
});

test('a dry run shows the parsed rows and writes nothing', async () => {
  await assertChangesNothing(server, async () => {
    const output = await importBranches(['goa-1, Panjim ,Goa'], '--dry-run');
    assert.match(output, /GOA-1 +Panjim +Goa +create\nDry run/);
  });
});

test('every bad cell is named by row, column and value, and the good rows are not imported', () => {
  const rows = ['OK-1,Fort,Mumbai', 'A B,Fort,Mumbai', 'OK-2,Fort,'];
  const message = /Row 3, column code: "A B" must.*Row 4, column city: "" is blank/s;
  return assertRefused(server, () => importBranches(rows), message);
});

for (const [description, rows, message] of [
  ['a repeated code', ['X-1,Fort,Mumbai', 'x-1,Park,Pune'], /Row 3.*repeats row 2/],
  ["a spreadsheet's error value", ['X-1,#N/A,Mumbai'], /error value/],
  ['a name saved as question marks', ['X-1,????,Mumbai'], /lost characters/],
]) {
  test(`${description} is refused`, () =>
    assertRefused(server, () => importBranches(rows), message));
}

test('a code that lost its leading zeros does not become a second branch', async () => {
  await importBranches(['0042,Fort,Mumbai']);
  await assertRefused(server, () => importBranches(['42,Fort,Mumbai']), /0042 without its leading/);
});

for (const text of ['savings current', '"Current, Savings"', 'Savings & Current', 'Both']) {
  test(`the account types ${text} mean both types`, async () => {
    await importProducts('Locker,Locker,Deposit,savings');
    await importProducts(`locker,Locker,deposit,${text}`);
    assert.deepEqual(await getAccountTypes('locker'), ['savings', 'current']);
  });
}

for (const text of ['', '/', 'saving']) {
  test(`the account types "${text}" are refused, and withdraw nothing`, () => {
    const row = `debit_card,Debit card,card,${text}`;
    return assertRefused(server, () => importProducts(row), /column account_types/);
  });
}

test('the word "withdrawn" withdraws a product', async () => {
  await importProducts('personal_loan,Personal loan,loan,Withdrawn');
  assert.deepEqual(await getAccountTypes('personal_loan'), []);
});

test('a product that the file omits stays on sale', async () => {
  await importProducts('gold_loan,Gold loan,loan,savings');
  assert.deepEqual(await getAccountTypes('business_loan'), ['current']);
});

test('an import is audited with the operator and its counts', async () => {
  await importProducts('car_loan,Car loan,loan,savings');

  const [row] = await server.queryRows(
    'SELECT actor_type, actor_id, action, details FROM audit_log ORDER BY id DESC',
  );
  assert.deepEqual(row, {
    actor_type: 'operator',
    actor_id: OPERATOR_NAME,
    action: 'products.import',
    details: { create: 1, update: 0, unchanged: 0, skip: 0 },
  });
});

test('each import that changes a product adds an audit row for it', async () => {
  for (const accountTypes of ['savings', 'savings', 'withdrawn']) {
    await importProducts(`farm_loan,Farm loan,loan,${accountTypes}`);
  }
  const rows = await server.queryRows("SELECT FROM audit_log WHERE record_id = 'farm_loan'");
  assert.equal(rows.length, 2);
});

test('an import tells open apps to refetch', async () => {
  const stream = await openEventStream(server.url, await server.factories.createAgent());
  await importProducts('home_loan,Home loan,loan,savings');
  assert.ok(await stream.waitForEvent('resync'));
});
