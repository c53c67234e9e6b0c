import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import {
  assertRefused,
  createTemporaryPath,
  importLines,
  listTablesContaining,
  readCsvRecords,
  writeTemporaryFile,
} from './support/admin.js';
import { assertError, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;
const branch = await factories.createBranch({ code: 'BLR-1' });
const otherBranch = await factories.createBranch({ code: '0077' });

function importAgents(row, ...options) {
  return importLines(server, 'agents', ['email,name,branch_code,role', row], ...options);
}

async function importNewAgent(email) {
  const passwordsPath = createTemporaryPath();
  await importAgents(`${email},Kavya,blr-1,Agent`, '--passwords-file', passwordsPath);
  const [{ one_time_password: password }] = readCsvRecords(passwordsPath);
  return { email, password, passwordsPath };
}

function signIn({ email, password }) {
  return server.createClient().post('/auth/login', { email, password });
}

test('a new agent signs in with the one-time password, and must change it', async () => {
  const { agent } = (await signIn(await importNewAgent('New.Agent@Bank.example'))).body;
  assert.deepEqual(
    [agent.email, agent.branchId, agent.role, agent.mustChangePassword],
    ['new.agent@bank.example', branch.id, 'agent', true],
  );
});

test('the one-time password is only in a file that its owner alone can read', async () => {
  const { password, passwordsPath } = await importNewAgent('private@bank.example');
  assert.equal(statSync(passwordsPath).mode & 0o777, 0o600);
  assert.deepEqual(await listTablesContaining(server.pool, [password]), []);
});

test('new agents are refused without --passwords-file', () => {
  const row = 'no.file@bank.example,Kavya,BLR-1,agent';
  return assertRefused(server, () => importAgents(row), /--passwords-file/);
});

test('an existing passwords file is neither overwritten nor deleted', async () => {
  const filePath = writeTemporaryFile('earlier passwords');
  const row = 'second@bank.example,Kavya,BLR-1,agent';
  await assertRefused(server, () => importAgents(row, '--passwords-file', filePath), /EEXIST/);
  assert.equal(readFileSync(filePath, 'utf8'), 'earlier passwords');
});

test('a failed import leaves no passwords file', async () => {
  await server.queryRows("ALTER TABLE agents ADD CHECK (name <> 'Refused')");
  const filePath = createTemporaryPath();
  await assert.rejects(
    importAgents('x@bank.example,Refused,BLR-1,agent', '--passwords-file', filePath),
  );
  assert.equal(existsSync(filePath), false);
});

test('a new name keeps the password and the session', async () => {
  const { agent, client } = await server.signIn({ branchId: branch.id });

  await importAgents(`${agent.email},Priya Rao,BLR-1,agent`);

  assert.equal((await client.get('/me')).body.agent.name, 'Priya Rao');
  assert.equal((await signIn(agent)).status, 200);
});

test('a new role signs the agent out', async () => {
  const { agent, client } = await server.signIn({ branchId: branch.id, role: 'supervisor' });

  await importAgents(`${agent.email},${agent.name},BLR-1,agent`);

  assertError(await client.get('/me'), 401, 'unauthenticated');
  assert.equal((await signIn(agent)).body.agent.role, 'agent');
});

test('an agent without records moves to another branch', async () => {
  const agent = await factories.createAgent({ branchId: branch.id });
  await importAgents(`${agent.email},${agent.name},0077,agent`);
  assert.equal((await signIn(agent)).body.branch.id, otherBranch.id);
});

test('an agent with records cannot move to another branch', async () => {
  const agent = await factories.createAgent({ branchId: branch.id });
  await factories.createLead(agent);
  const row = `${agent.email},${agent.name},0077,agent`;
  await assertRefused(server, () => importAgents(row), /reassign-records/);
});

test('an old file does not reactivate a deactivated agent', async () => {
  const agent = await factories.createAgent({ branchId: branch.id, deactivatedAt: new Date() });
  assert.match(await importAgents(`${agent.email},Priya,BLR-1,agent`), /skip \(the agent is deact/);
  assertError(await signIn(agent), 401, 'invalid_credentials');
});

for (const [row, message] of [
  ['kavya,Kavya,BLR-1,agent', /column email: "kavya" is not an e-mail address/],
  ['k@bank.example,Kavya,BLR-9,agent', /column branch_code: "BLR-9" is not a branch/],
  ['k@bank.example,Kavya,77,agent', /"77" looks like 0077 without its leading zeros/],
  ['k@bank.example,Kavya,BLR-1,manager', /column role: "manager" must be one of/],
]) {
  test(`the row ${row} is refused`, () => assertRefused(server, () => importAgents(row), message));
}
