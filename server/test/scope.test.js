import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { routes } from '../src/routes.js';
import { dumpTables } from './support/database-dump.js';
import { assertError, getItemIds, setUpServer } from './support/index.js';
import { prepareWrite, RECORD_WRITES } from './support/write-requests.js';

const server = await setUpServer();
const { factories } = server;

const RECORD_READS = {
  '/leads/{id}': factories.createLead,
  '/leads/{id}/status-events': factories.createLead,
  '/drafts/{id}': factories.createDraft,
  '/accounts/{id}': factories.createAccount,
  '/follow-ups/{id}': factories.createLeadFollowUp,
};

const SCOPED_LISTS = {
  '/leads': factories.createLead,
  '/drafts': factories.createDraft,
  '/accounts': factories.createAccount,
  '/follow-ups': factories.createLeadFollowUp,
  '/pending-items': factories.createAccount,
  '/pending-items?kind=follow_up': factories.createLeadFollowUp,
};

async function createStaff() {
  const owner = await factories.createAgent();
  const { branchId } = owner;
  return {
    owner,
    colleague: await factories.createAgent({ branchId }),
    supervisor: await factories.createAgent({ branchId, role: 'supervisor' }),
    otherBranchSupervisor: await factories.createAgent({ role: 'supervisor' }),
  };
}

test('this file covers every route that takes a record id', () => {
  const readNames = Object.keys(RECORD_READS).map((path) => `get ${path}`);
  const coveredNames = [...readNames, ...Object.keys(RECORD_WRITES)];
  const names = routes
    .filter(({ params }) => params)
    .map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(
    names.filter((name) => !coveredNames.includes(name)),
    [],
  );
});

test('only sign-in and the health check are public', () => {
  const publicPaths = routes.filter(({ access }) => access === 'public').map(({ path }) => path);
  assert.deepEqual(publicPaths.toSorted(), ['/auth/login', '/health']);
});

for (const { method, path } of routes.filter(({ access }) => access !== 'public')) {
  test(`${method} ${path} without a token is a 401`, async () => {
    const response = await server.createClient().send(method, path.replace('{id}', randomUUID()));
    assertError(response, 401, 'unauthenticated');
  });
}

for (const [path, createRecord] of Object.entries(RECORD_READS)) {
  for (const [role, expectedStatus] of [
    ['owner', 200],
    ['supervisor', 200],
    ['colleague', 404],
    ['otherBranchSupervisor', 404],
  ]) {
    test(`get ${path} by the ${role} is a ${expectedStatus}`, async () => {
      const staff = await createStaff();
      const { id } = await createRecord(staff.owner);
      const response = await server.createClient(staff[role]).get(path.replace('{id}', id));
      assert.equal(response.status, expectedStatus);
    });
  }
}

for (const name of Object.keys(RECORD_WRITES)) {
  for (const [role, expectedStatus, expectedCode] of [
    ['supervisor', 403, 'forbidden'],
    ['colleague', 404, 'not_found'],
    ['otherBranchSupervisor', 404, 'not_found'],
  ]) {
    test(`${name} by the ${role} is a ${expectedStatus} that writes nothing`, async () => {
      const staff = await createStaff();
      const parties = { owner: staff.owner, caller: staff[role], key: randomUUID() };
      const sendRequest = await prepareWrite(server, name, parties);
      const expectedTables = await dumpTables(server.pool);
      assertError(await sendRequest(), expectedStatus, expectedCode);
      assert.deepEqual(await dumpTables(server.pool), expectedTables);
    });
  }
}

for (const [path, createRecord] of Object.entries(SCOPED_LISTS)) {
  test(`get ${path} lists only the caller's own records by default`, async () => {
    const { owner, ...others } = await createStaff();
    await createRecord(owner);
    for (const caller of Object.values(others)) {
      const response = await server.createClient(caller).get(path, { agentId: owner.id });
      assert.deepEqual(getItemIds(response), []);
    }
  });

  test(`get ${path}?scope=branch is a 403 for an agent`, async () => {
    const { client } = await server.signIn();
    assertError(await client.get(path, { scope: 'branch' }), 403, 'forbidden');
  });

  test(`get ${path}?scope=branch lists only the supervisor's branch`, async () => {
    const { owner, supervisor, otherBranchSupervisor } = await createStaff();
    const { id } = await createRecord(owner);
    await createRecord(otherBranchSupervisor);
    const response = await server.createClient(supervisor).get(path, { scope: 'branch' });
    assert.deepEqual(getItemIds(response), [id]);
  });

  test(`get ${path}?scope=branch&agentId narrows the branch and cannot leave it`, async () => {
    const { owner, colleague, supervisor, otherBranchSupervisor } = await createStaff();
    const { id } = await createRecord(owner);
    await createRecord(colleague);
    const listIds = async (caller) =>
      getItemIds(
        await server.createClient(caller).get(path, { scope: 'branch', agentId: owner.id }),
      );
    assert.deepEqual([await listIds(supervisor), await listIds(otherBranchSupervisor)], [[id], []]);
  });
}

for (const role of ['supervisor', 'colleague', 'otherBranchSupervisor']) {
  test(`the ${role} cannot find the owner's kit by its number`, async () => {
    const staff = await createStaff();
    const { kitNumber } = await factories.createKit(staff.owner);
    const response = await server.createClient(staff[role]).get('/instakits', { kitNumber });
    assert.deepEqual(getItemIds(response), []);
  });

  test(`the ${role} cannot issue the owner's kit to their own account`, async () => {
    const staff = await createStaff();
    const kit = await factories.createKit(staff.owner);
    const { id: accountId } = await factories.createAccount(staff[role], {
      status: 'kyc_verified',
    });
    const response = await server
      .createClient(staff[role])
      .post(`/instakits/${kit.id}/issue`, { accountId });
    assertError(response, 404, 'not_found');
  });
}
