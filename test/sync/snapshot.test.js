import { waitFor } from '@testing-library/react-native';
import { changeLeadStatus, createNewRecord, saveDraft, saveLead } from './inputs';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

describe('the snapshot', () => {
  test('holds records that were never opened, after a restart without a connection', async () => {
    const lead = server.createLead();
    const draft = server.createDraft();
    const account = server.createAccount();
    const followUp = server.createFollowUp({ target: lead });
    const phone = await startPhone({ server, isOnline: false });

    await phone.restart();

    const { leads, drafts, accounts, followUps } = phone.records;
    const ids = [leads, drafts, accounts, followUps].flatMap((records) => [...records.keys()]);
    expect(ids).toEqual([lead.id, draft.id, account.id, followUp.id]);
  });

  test('stays when a refresh fails', async () => {
    server.createLead();
    const phone = await startPhone({ server });
    server.failRequests('GET /offline-snapshot');

    await phone.refreshSnapshot();

    expect(phone.records.leads.size).toBe(1);
  });

  test('is refreshed when the connection returns', async () => {
    const phone = await startPhone({ server, isOnline: false });
    server.createLead();

    phone.setOnline(true);

    await waitFor(() => expect(phone.records.leads.size).toBe(1));
  });
});

describe('a confirmed command', () => {
  async function startWithConfirmedLead() {
    const phone = await startPhone({ server });
    const lead = createNewRecord();
    await phone.enqueue(saveLead(lead));
    await phone.sendAll();
    return { phone, lead };
  }

  test('shows its result offline until a snapshot includes it', async () => {
    const { phone, lead } = await startWithConfirmedLead();
    phone.setOnline(false);

    await phone.restart();

    expect(phone.records.leads.get(lead.id).version).toBe(1);
  });

  test('is removed from storage once a snapshot includes it', async () => {
    const { phone } = await startWithConfirmedLead();

    await phone.refreshSnapshot();

    expect(phone.device.storage.keyValueStore.size).toBe(0);
  });

  test('stays when the snapshot could not be stored', async () => {
    const { phone } = await startWithConfirmedLead();
    jest.spyOn(phone.runtime.readCache, 'write').mockResolvedValue(false);

    await phone.refreshSnapshot();

    expect(phone.commands).toHaveLength(1);
  });

  test('stays while a later command of its customer is unsent', async () => {
    const { phone, lead } = await startWithConfirmedLead();
    server.failRequests('POST /leads/{id}/status-events');
    await phone.enqueue(changeLeadStatus(lead, 'contacted'));

    await phone.refreshSnapshot();

    expect(phone.commands.map(({ type }) => type)).toEqual(['saveLead', 'changeLeadStatus']);
  });

  test('outlasts a snapshot that was requested before it', async () => {
    const phone = await startPhone({ server });
    const releaseSnapshot = server.holdResponses('GET /offline-snapshot');
    const refreshing = phone.runtime.snapshotStore.refresh();
    await waitFor(() => expect(server.getRequests('GET /offline-snapshot')).toHaveLength(2));
    await phone.enqueue(saveLead(createNewRecord()));
    await phone.sendAll();

    releaseSnapshot();
    await refreshing;

    expect(phone.records.leads.size).toBe(1);
  });
});

describe('with Wi-Fi but an unreachable server', () => {
  async function startWithUnreachableServer() {
    const phone = await startPhone({ server });
    server.dropRequests('*');
    await phone.enqueue(saveDraft(createNewRecord()));
    await waitFor(() => expect(phone.runtime.connection.isOnline.getValue()).toBe(false));
    return phone;
  }

  test('the phone is offline, signed in, and keeps its work queued', async () => {
    const phone = await startWithUnreachableServer();

    expect(phone.state.status).toBe('signedIn');
    expect(phone.listStates()).toEqual(['saveDraft queued']);
  });

  test('the work is sent without any action once the server answers', async () => {
    await startWithUnreachableServer();

    server.clearFaults();

    await waitFor(() => expect(server.store.drafts).toHaveLength(1));
  });
});

describe('live updates', () => {
  test.each([
    ['in the background', 'setActive'],
    ['offline', 'setConnected'],
  ])('the event stream is closed while the app is %s', async (_, switchName) => {
    const { device } = await startPhone({ server });
    await waitFor(() => expect(server.countEventStreams()).toBe(1));

    device[switchName](false);
    await waitFor(() => expect(server.countEventStreams()).toBe(0));
    device[switchName](true);

    await waitFor(() => expect(server.countEventStreams()).toBe(1));
  });
});
