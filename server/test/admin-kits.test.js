import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, importLines, runAdminCommand } from './support/admin.js';
import { openEventStream } from './support/event-stream.js';
import { assertError, getItemIds, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;

function importKits({ email }, ...kitNumbers) {
  const rows = kitNumbers.map((kitNumber) => `"${kitNumber}",${email}`);
  return importLines(server, 'kits', ['kit_number,agent_email', ...rows]);
}

async function listKits(client) {
  const { body } = await client.get('/instakits');
  return body.items.map(({ kitNumber, status }) => [kitNumber, status]);
}

test('an imported kit is available to its agent, as printed', async () => {
  const { agent, client } = await server.signIn();
  await importKits(agent, '0012-ab');
  assert.deepEqual(await listKits(client), [['0012-ab', 'available']]);
});

test('a file of several batches is imported completely', async () => {
  const { agent, client } = await server.signIn();
  await importKits(agent, ...Array.from({ length: 5001 }, (_, index) => `BULK-${index}`));
  assert.equal((await client.get('/instakits')).body.totalCount, 5001);
});

test("importing an available kit again moves it to the new agent and that agent's branch", async () => {
  const kit = await factories.createKit(await factories.createAgent(), { kitNumber: 'MV-0001' });
  const { agent, client } = await server.signIn();

  await importKits(agent, 'mv 0001');

  assert.deepEqual(getItemIds(await client.get('/instakits')), [kit.id]);
});

test('the audit row of a kit that an import moved names both agents', async () => {
  const [source, target] = [await factories.createAgent(), await factories.createAgent()];
  const kit = await factories.createKit(source);

  await importKits(target, kit.kitNumber);

  const rows = await server.queryRows('SELECT details FROM audit_log WHERE record_id = $1', [
    kit.id,
  ]);
  assert.deepEqual(rows, [{ details: { fromAgentId: source.id, toAgentId: target.id } }]);
});

test('issued and void kits are skipped, and reported', async () => {
  const owner = await factories.createAgent();
  await factories.createAccount(owner, { status: 'active', kitNumber: 'SK-0001' });
  await factories.createKit(owner, { status: 'void', kitNumber: 'SK-0002' });
  const { agent, client } = await server.signIn();

  const output = await importKits(agent, 'SK-0001', 'SK-0002');

  assert.match(output, /SK-0001.*skip \(the kit is issued\)\nSK-0002.*skip \(the kit is void\)/);
  assert.deepEqual(await listKits(client), []);
});

const ROUNDED_NUMBERS = [1, 2, 3, 4, 5].map((digit) => `52110000000000${digit}0`);

for (const [kitNumbers, message] of [
  [['1.2E+11'], /Row 2, column kit_number: "1.2E\+11" was turned into scientific notation/],
  [['1,2E+11'], /scientific notation/],
  [['1,20,000'], /formatted as a number/],
  [['120000.0'], /formatted as a number/],
  [ROUNDED_NUMBERS, /rounded to 15 digits/],
  [['IK-0001\nIK-0002'], /its own row/],
  [['IK-0001', 'ik 0001'], /repeats row 2/],
]) {
  test(`the kit numbers ${JSON.stringify(kitNumbers)} are refused with their cause`, async () => {
    const agent = await factories.createAgent();
    await assertRefused(server, () => importKits(agent, ...kitNumbers), message);
  });
}

test('long numbers of which only some end in 0 are accepted', async () => {
  const agent = await factories.createAgent();
  assert.match(await importKits(agent, ...ROUNDED_NUMBERS, '5211000000000061'), /create 6/);
});

test('a kit for an unknown agent is refused', () => {
  const agent = { email: 'nobody@bank.example' };
  return assertRefused(server, () => importKits(agent, 'IK-0003'), /is not an agent/);
});

test('a kit for a deactivated agent is refused', async () => {
  const agent = await factories.createAgent({ deactivatedAt: new Date() });
  await assertRefused(server, () => importKits(agent, 'IK-0004'), /is a deactivated agent/);
});

test('a voided kit cannot be issued', async () => {
  const { agent, client } = await server.signIn();
  const kit = await factories.createKit(agent, { kitNumber: 'VD-0001' });
  const { id: accountId } = await factories.createAccount(agent, { status: 'kyc_verified' });

  await runAdminCommand(server, 'void-kit', 'vd0001');

  assertError(await client.post(`/instakits/${kit.id}/issue`, { accountId }), 409, 'kit_void');
});

test("void-kit tells the kit's agent", async () => {
  const agent = await factories.createAgent();
  const kit = await factories.createKit(agent);
  const stream = await openEventStream(server.url, agent);

  await runAdminCommand(server, 'void-kit', kit.kitNumber);

  assert.equal((await stream.waitForChange(kit.id)).resource, 'instakits');
});

test('void-kit changes no kit when one of them is issued', async () => {
  const agent = await factories.createAgent();
  const { kitNumber } = await factories.createKit(agent);
  await factories.createAccount(agent, { status: 'active', kitNumber: 'VD-0002' });
  const voidBoth = () => runAdminCommand(server, 'void-kit', kitNumber, 'VD-0002');
  await assertRefused(server, voidBoth, /"VD-0002" is issued/);
});
