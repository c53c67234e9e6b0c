import { waitFor } from '@testing-library/react-native';
import { createNewRecord, runKyc, saveDraft, saveLead } from './inputs';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

const waitForSignOut = (phone) => waitFor(() => expect(phone.state.status).toBe('signedOut'));

describe('sign-out', () => {
  test('removes the read cache and confirmed commands', async () => {
    const phone = await startPhone({ server });
    await phone.enqueue(saveLead(createNewRecord()));
    await phone.sendAll();

    await phone.manager.signOut();

    expect(phone.device.readAllStoredText()).toBe('');
  });

  test('works offline, and lasts across a restart', async () => {
    const phone = await startPhone({ server, isOnline: false });
    server.dropRequests('*');

    await phone.manager.signOut();
    await phone.restart();

    expect(phone.state.status).toBe('signedOut');
  });

  test('is not undone by a late snapshot', async () => {
    const phone = await startPhone({ server });
    const releaseSnapshot = server.holdResponses('GET /offline-snapshot');
    const refreshing = phone.runtime.snapshotStore.refresh();
    await waitFor(() => expect(server.getRequests('GET /offline-snapshot')).toHaveLength(2));

    await phone.manager.signOut();
    releaseSnapshot();
    await refreshing;

    expect(phone.device.readAllStoredText()).toBe('');
  });
});

describe('agent A works offline and signs out, and agent B signs in', () => {
  async function startAsSecondAgent() {
    server.createLead();
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(saveDraft(createNewRecord()));
    await phone.manager.signOut();
    phone.setOnline(true);
    await phone.signIn(server.createAgent());
    await phone.refreshSnapshot();
    return phone;
  }

  test("B sees and sends none of A's work", async () => {
    const phone = await startAsSecondAgent();

    expect(phone.commands).toEqual([]);
    expect([phone.records.leads.size, phone.records.drafts.size]).toEqual([0, 0]);
    expect(server.getRequests('PUT /drafts/{id}')).toEqual([]);
  });

  test("the work is sent as A's when A returns", async () => {
    const phone = await startAsSecondAgent();
    await phone.manager.signOut();

    await phone.signIn(server.agent);
    await phone.sendAll();

    expect(server.store.drafts).toMatchObject([{ agentId: server.agent.id }]);
  });

  test('each agent has a different encryption key', async () => {
    const { device } = await startAsSecondAgent();

    const keys = [...device.storage.secureStore].filter(([name]) => name.includes('.key.'));

    expect(new Set(keys.map(([, key]) => key)).size).toBe(2);
  });
});

describe('a 401', () => {
  test('leads to sign-in, after which two drafts and a KYC request are each written once', async () => {
    const account = server.createAccount();
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(saveDraft(createNewRecord()));
    await phone.enqueue(saveDraft(createNewRecord()));
    await phone.enqueue(runKyc(account));
    server.revokeTokens();
    phone.setOnline(true);
    await waitForSignOut(phone);

    await phone.signIn(server.agent);
    await phone.sendAll();

    expect(phone.listUnsent()).toEqual([]);
    expect(server.store.drafts.map(({ version }) => version)).toEqual([1, 1]);
    expect(account.status).toBe('kyc_verified');
  });

  test('on the event stream clears the read cache and remembers the e-mail', async () => {
    const phone = await startPhone({ server });

    server.revokeTokens();
    await waitForSignOut(phone);

    expect(phone.state.expiredEmail).toBe(server.agent.email);
    expect(phone.device.storage.files.size).toBe(0);
  });

  test("keeps an open form's save, although the form closes", async () => {
    const phone = await startPhone({ server });
    const form = phone.openForm();
    server.failRequests('POST /leads', { code: 'unauthenticated', count: 1 });
    await expect(form.send(saveLead(createNewRecord()))).rejects.toThrow('unauthenticated');
    await waitForSignOut(phone);
    await form.cancel();

    await phone.signIn(server.agent);
    await phone.sendAll();

    expect(server.store.leads).toHaveLength(1);
  });

  test("for an earlier session's request does not end the current session", async () => {
    const phone = await startPhone({ server });
    const earlierApi = phone.runtime.api;
    await phone.manager.signOut();
    await phone.signIn(server.createAgent());
    server.failRequests('GET /products', { code: 'unauthenticated' });

    await expect(earlierApi.listProducts()).rejects.toThrow('unauthenticated');
    await phone.refreshSnapshot();

    expect(phone.state.status).toBe('signedIn');
  });
});

test('an unreadable session requires a sign-in and keeps the unsent work', async () => {
  const phone = await startPhone({ server, isOnline: false });
  await phone.enqueue(saveDraft(createNewRecord()));
  phone.device.storage.secureStore.set('swagat.session', '{');

  await phone.restart();
  await phone.signIn(server.agent);

  expect(phone.listStates()).toEqual(['saveDraft queued']);
});
