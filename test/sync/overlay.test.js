import { discardDraft } from '../../sync/actions';
import { COMMAND_TYPES } from '../../sync/commands';
import {
  addFollowUp,
  changeLeadStatus,
  createNewRecord,
  DUE_AT,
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

async function startWithQueue(...inputs) {
  const phone = await startPhone({ server, isOnline: false });
  for (const input of inputs) await phone.enqueue(input);
  return phone;
}

test('a new lead is shown as unsent, with its first event', async () => {
  const lead = createNewRecord();

  const { records } = await startWithQueue(saveLead(lead));

  expect(records.leads.get(lead.id)).toMatchObject({
    agentId: server.agent.id,
    status: 'new',
    statusEvents: [{ from: null, to: 'new' }],
    syncState: 'unsent',
  });
});

test('a lead shows the draft and the follow-up that exist only on the phone', async () => {
  const lead = server.createLead();
  const draft = createNewRecord({ leadId: lead.id });

  const { records } = await startWithQueue(saveDraft(draft), addFollowUp(lead));

  expect(records.leads.get(lead.id)).toMatchObject({ draftId: draft.id, nextFollowUpAt: DUE_AT });
});

test('a queued Submit turns the draft into an account and converts the lead', async () => {
  const lead = server.createLead();
  const draft = server.createDraft({ leadId: lead.id });

  const { records } = await startWithQueue(submitDraft(draft));

  expect(records.drafts.size).toBe(0);
  expect(records.accounts.get(draft.id).status).toBe('pending_kyc');
  expect(records.leads.get(lead.id)).toMatchObject({
    status: 'converted',
    convertedAccountId: draft.id,
    draftId: null,
  });
});

test('a refused Submit is shown as a refused draft', async () => {
  const draft = server.createDraft({ occupation: '' });
  const phone = await startWithQueue(submitDraft(draft));

  await phone.reconnect();

  expect(phone.records.accounts.size).toBe(0);
  expect(phone.records.drafts.get(draft.id).syncState).toBe('refused');
});

test('a queued completion closes the follow-up and adds the next one', async () => {
  const followUp = server.createFollowUp();
  const next = { id: createNewRecord().id, dueAt: DUE_AT, note: '' };

  const { records } = await startWithQueue(
    COMMAND_TYPES.completeFollowUp.create(
      { ...followUp, customerName: 'Meera Joshi' },
      { outcome: 'Call again', next },
    ),
  );

  expect([...records.followUps.values()]).toMatchObject([
    { id: followUp.id, done: true },
    { id: next.id, done: false },
  ]);
});

test('a queued discard removes the draft, its follow-ups and the link from its lead', async () => {
  const lead = server.createLead();
  const draft = server.createDraft({ leadId: lead.id });
  server.createFollowUp({ target: draft });
  const phone = await startWithQueue();

  await discardDraft(phone.runtime, draft);

  const { leads, drafts, followUps } = phone.records;
  expect([leads.get(lead.id).draftId, drafts.size, followUps.size]).toEqual([null, 0, 0]);
});

test('a refresh does not overwrite unsent values', async () => {
  const lead = server.createLead();
  const phone = await startWithQueue(saveLead(lead, { notes: 'Unsent' }));
  server.store.update('leads', lead.id, { notes: 'On the server' });

  await phone.refreshSnapshot();

  expect(phone.records.leads.get(lead.id).notes).toBe('Unsent');
});

test('a status change that the snapshot already includes is shown once', async () => {
  const lead = server.createLead();
  const phone = await startWithQueue(changeLeadStatus(lead, 'contacted'));
  await phone.runtime.api.changeLeadStatus(lead.id, { to: 'contacted' }, createNewRecord().id);

  await phone.refreshSnapshot();

  expect(phone.records.leads.get(lead.id).statusEvents).toHaveLength(2);
});

test('removing the commands restores the snapshot, which the overlay never changes', async () => {
  const draft = server.createDraft({ leadId: server.createLead().id });
  const phone = await startWithQueue();
  const serializeRecords = ({ leads, drafts }) => JSON.stringify([...leads, ...drafts]);
  const recordsBefore = serializeRecords(phone.records);
  const submit = await phone.enqueue(submitDraft(draft));
  expect(serializeRecords(phone.records)).not.toBe(recordsBefore);

  await phone.runtime.queue.removeUnsent([submit.id]);

  expect(serializeRecords(phone.records)).toBe(recordsBefore);
});
