import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import {
  assertRefused,
  createTemporaryPath,
  readCsvRecords,
  runAdminCommand,
  writeTemporaryFile,
} from './support/admin.js';
import { setUpServer } from './support/index.js';

const server = await setUpServer();
const agent = await server.factories.createAgent();

function runExport(firstDate, lastDate, outputPath, ...options) {
  const range = ['--from', firstDate, '--to', lastDate];
  return runAdminCommand(server, 'export-accounts', ...range, '--output', outputPath, ...options);
}

/** Each test uses a day of its own. */
async function exportDay(date, ...options) {
  const outputPath = createTemporaryPath();
  await runExport(date, date, outputPath, ...options);
  return { outputPath, records: readCsvRecords(outputPath) };
}

function createAccountAt(time, overrides) {
  const submittedAt = new Date(time);
  return server.factories.createAccount(agent, { status: 'active', submittedAt, ...overrides });
}

test("a row has the account's details, with an exact deposit and a masked ID number", async () => {
  await createAccountAt('2026-01-01T06:00Z', {
    customer: { fullName: 'मीरा जोशी', address: '4, "Asha"\nPune' },
    products: ['debit_card', 'fixed_deposit'],
    initialDeposit: '999999999999.90',
    kitNumber: 'EX-0001',
  });

  const [record] = (await exportDay('2026-01-01')).records;

  const expected = {
    agent_email: agent.email,
    full_name: 'मीरा जोशी',
    date_of_birth: '1994-03-14',
    address: '4, "Asha"\nPune',
    id_number: 'XXXX234K',
    products: 'debit_card fixed_deposit',
    initial_deposit: '999999999999.90',
    nominee_name: '',
    kit_number: 'EX-0001',
    activated_at: '2026-01-01T06:00:00.000Z',
  };
  assert.deepEqual(record, { ...record, ...expected });
});

test('--full-id-numbers writes the full ID number', async () => {
  await createAccountAt('2026-01-02T06:00Z');
  const { records } = await exportDay('2026-01-02', '--full-id-numbers');
  assert.equal(records[0].id_number, 'ABCPR1234K');
});

test('the audit row of an export records --full-id-numbers and the row count', async () => {
  await createAccountAt('2026-01-03T06:00Z');
  await exportDay('2026-01-03', '--full-id-numbers');
  const [{ details }] = await server.queryRows('SELECT details FROM audit_log ORDER BY id DESC');
  assert.deepEqual([details.hasFullIdNumbers, details.rowCount], [true, 1]);
});

test("a day runs from midnight to midnight in the bank's time zone", async () => {
  const times = ['02-09T18:29:59.999', '02-09T18:30', '02-10T18:29:59.999', '02-10T18:30'];
  const ids = [];
  for (const time of times) ids.push((await createAccountAt(`2026-${time}Z`)).id);

  const { records } = await exportDay('2026-02-10');

  assert.deepEqual(
    records.map((record) => record.account_id),
    ids.slice(1, 3),
  );
});

test('an account that is not active is exported only with --by submitted', async () => {
  await createAccountAt('2026-03-01T06:00Z', { status: 'pending_kyc' });
  assert.equal((await exportDay('2026-03-01')).records.length, 0);
  assert.equal((await exportDay('2026-03-01', '--by', 'submitted')).records.length, 1);
});

for (const [index, notes] of ['=1+1', '+91', '-2', '@SUM(A1)', '=1+\n1', '＝1'].entries()) {
  test(`the notes ${JSON.stringify(notes)} cannot become a formula`, async () => {
    const date = `2026-04-1${index}`;
    await createAccountAt(`${date}T06:00Z`, { notes });
    assert.equal((await exportDay(date)).records[0].notes, `'${notes}`);
  });
}

test('an export of several batches has each account once', async () => {
  const { id } = await createAccountAt('2026-05-01T06:00Z');
  await server.queryRows(
    `INSERT INTO accounts
     SELECT copy.* FROM accounts, generate_series(1, 1200) AS number,
       jsonb_populate_record(accounts, jsonb_build_object('id', md5(number::text)::uuid)) AS copy
     WHERE accounts.id = $1`,
    [id],
  );

  const { records } = await exportDay('2026-05-01');

  assert.equal(records.length, 1201);
  assert.equal(new Set(records.map((record) => record.account_id)).size, 1201);
});

test('only its owner can read the file', async () => {
  assert.equal(statSync((await exportDay('2026-06-01')).outputPath).mode & 0o777, 0o600);
});

test('--bom starts the file with a byte order mark', async () => {
  const { outputPath } = await exportDay('2026-06-01', '--bom');
  assert.match(readFileSync(outputPath, 'utf8'), /^\ufeffaccount_id,/);
});

test('a failed export leaves no file', async () => {
  const { id } = await createAccountAt('2026-07-01T06:00Z');
  await server.queryRows("UPDATE accounts SET id_number_encrypted = 'lost:' WHERE id = $1", [id]);
  const outputPath = createTemporaryPath();

  await assert.rejects(runExport('2026-07-01', '2026-07-01', outputPath, '--full-id-numbers'));

  assert.deepEqual([outputPath, `${outputPath}.partial`].filter(existsSync), []);
});

test('an existing file is not overwritten', () => {
  const outputPath = writeTemporaryFile('an earlier export');
  return assertRefused(server, () => runExport('2026-01-01', '2026-01-01', outputPath), /exists/);
});

for (const [firstDate, message] of [
  ['01/02/2026', /YYYY-MM-DD/],
  ['2026-02-30', /YYYY-MM-DD/],
  ['2026-12-31', /--from is after --to/],
]) {
  test(`the range from ${firstDate} to 2026-03-01 is refused`, () => {
    const run = () => runExport(firstDate, '2026-03-01', createTemporaryPath());
    return assertRefused(server, run, message);
  });
}
