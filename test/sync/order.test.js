import { waitFor } from '@testing-library/react-native';
import {
  addFollowUp,
  changeLeadStatus,
  createNewRecord,
  runKyc,
  saveDraft,
  saveLead,
  submitDraft,
} from './inputs';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

describe('order', () => {
  test('a customer taken from lead to KYC offline arrives complete', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const lead = createNewRecord();
    const draft = createNewRecord({ leadId: lead.id });
    await phone.enqueue(saveLead(lead));
    await phone.enqueue(changeLeadStatus(lead, 'interested'));
    await phone.enqueue(addFollowUp(lead));
    await phone.enqueue(saveDraft(draft));
    await phone.enqueue(submitDraft(draft));
    await phone.enqueue(runKyc(draft));

    await phone.restart();
    await phone.reconnect();

    expect(phone.listUnsent()).toEqual([]);
    expect(server.store.statusEvents.map(({ to }) => to)).toEqual([
      'new',
      'interested',
      'converted',
    ]);
    expect(server.store.followUps).toMatchObject([{ targetId: lead.id }]);
    expect(server.store.accounts).toMatchObject([{ leadId: lead.id, status: 'kyc_verified' }]);
  });

  test('a slow request delays only the commands of its own customer', async () => {
    const phone = await startPhone({ server });
    const slowLead = createNewRecord();
    server.holdRequests('POST /leads');
    await phone.enqueue(saveLead(slowLead));
    await phone.enqueue(changeLeadStatus(slowLead, 'contacted'));
    await phone.enqueue(saveDraft(createNewRecord()));

    await waitFor(() => expect(server.store.drafts).toHaveLength(1));

    expect(server.getRequests('POST /leads/{id}/status-events')).toEqual([]);
  });

  test('at most three customers are sent at once', async () => {
    const phone = await startPhone({ server });
    server.holdRequests('POST /leads');

    for (let index = 0; index < 5; index += 1) await phone.enqueue(saveLead(createNewRecord()));

    expect(phone.runtime.sender.inFlight.getValue().size).toBe(3);
  });

  test("a Submit follows its lead's changes, also when its draft has a queued follow-up", async () => {
    const lead = server.createLead();
    const draft = server.createDraft({ leadId: lead.id });
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(addFollowUp(draft, 'account'));
    await phone.enqueue(changeLeadStatus(lead, 'interested'));
    await phone.enqueue(submitDraft(draft));
    server.failRequests('POST /leads/{id}/status-events', { count: 3 });

    await phone.reconnect();

    expect(phone.listUnsent()).toEqual([]);
  });

  test('a draft save that is stored while its Submit is about to be sent goes first', async () => {
    const draft = server.createDraft();
    const phone = await startPhone({ server });

    await Promise.all([
      phone.enqueue(submitDraft(draft)),
      phone.enqueue(saveDraft(draft, { notes: 'Last edit' })),
    ]);
    await phone.sendAll();

    expect(server.store.accounts).toMatchObject([{ notes: 'Last edit' }]);
  });
});

describe('merging', () => {
  test('draft saves that were never attempted become one request', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const draft = createNewRecord();
    for (const notes of ['a', 'ab', 'abc']) await phone.enqueue(saveDraft(draft, { notes }));

    await phone.reconnect();

    expect(server.getRequests('PUT /drafts/{id}')).toMatchObject([{ body: { notes: 'abc' } }]);
  });

  test('an attempted save keeps its key and body, and the next save follows it', async () => {
    const phone = await startPhone({ server });
    const draft = createNewRecord();
    server.dropResponses('PUT /drafts/{id}', { count: 1 });
    await phone.enqueue(saveDraft(draft, { notes: 'First' }));
    await waitFor(() => expect(server.store.drafts).toHaveLength(1));

    await phone.enqueue(saveDraft(draft, { notes: 'Second' }));
    await phone.sendAll();

    const [first, replay, second] = server.getRequests('PUT /drafts/{id}');
    expect(replay).toEqual(first);
    expect(second.body).toMatchObject({ notes: 'Second', version: 1 });
  });
});

describe('versions', () => {
  test("an edit steps over the versions of this phone's own earlier writes", async () => {
    const lead = server.createLead();
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(saveLead(lead, { notes: 'First' }));
    await phone.enqueue(changeLeadStatus(lead, 'contacted'));
    await phone.enqueue(saveLead(lead, { notes: 'Second' }));

    await phone.reconnect();

    expect(lead).toMatchObject({ notes: 'Second', version: 4 });
  });

  test('an open wizard saves without a conflict after its earlier saves were pruned', async () => {
    const phone = await startPhone({ server });
    const openedDraft = createNewRecord();
    await phone.enqueue(saveDraft(openedDraft));
    await phone.sendAll();
    await phone.refreshSnapshot();

    await phone.enqueue(saveDraft(openedDraft, { notes: 'Later' }));
    await phone.sendAll();

    expect(server.store.drafts).toMatchObject([{ notes: 'Later' }]);
  });

  test("a status change does not carry an edit past another phone's write", async () => {
    const lead = server.createLead();
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(changeLeadStatus(lead, 'contacted'));
    await phone.enqueue(saveLead(lead, { notes: 'Mine' }));
    server.store.update('leads', lead.id, { notes: 'Theirs' });

    await phone.reconnect();

    expect(phone.findRefused().error.code).toBe('version_conflict');
    expect(lead.notes).toBe('Theirs');
  });

  test('a background refresh does not change the base version of an open form', async () => {
    const openedLead = { ...server.createLead() };
    const phone = await startPhone({ server });
    server.store.update('leads', openedLead.id, { notes: 'Theirs' });
    await phone.refreshSnapshot();

    const sending = phone.openForm().send(saveLead(openedLead, { priority: 'high' }));

    await expect(sending).rejects.toMatchObject({ code: 'version_conflict' });
  });
});
