import { COMMAND_TYPES } from '../../sync/commands';
import {
  canDetachDraft,
  detachDraft,
  hasFieldConflict,
  loadConflict,
  resolveConflict,
  resubmitDraft,
} from '../../sync/conflicts';
import {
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

/** Queues `ownInputs` on an offline phone, sends `otherInputs` from a second phone, and reconnects. */
async function sendFromTwoPhones(ownInputs, otherInputs) {
  const phone = await startPhone({ server, isOnline: false });
  const otherPhone = await startPhone({ server });
  for (const input of ownInputs) await phone.enqueue(input);
  for (const input of otherInputs) await otherPhone.enqueue(input);
  await otherPhone.sendAll();
  await phone.reconnect();
  return phone;
}

/** Keeps the other phone's value for `theirPaths`, and this phone's for the rest. */
async function chooseFields(phone, theirPaths) {
  const command = phone.findRefused();
  const conflict = await loadConflict(phone.runtime, command);
  await resolveConflict(phone.runtime, command, conflict, theirPaths);
  await phone.sendAll();
}

const deleteLead = (lead) => COMMAND_TYPES.deleteLead.create(lead);

describe('two phones edit one lead', () => {
  function editLeadTwice(lead) {
    const ownEdit = saveLead(lead, { notes: 'Mine' });
    return sendFromTwoPhones([ownEdit], [saveLead(lead, { priority: 'high' })]);
  }

  test('the second phone is shown only the differing fields', async () => {
    const phone = await editLeadTwice(server.createLead());

    const { differences } = await loadConflict(phone.runtime, phone.findRefused());

    expect(differences).toEqual([
      { path: 'priority', mine: 'medium', theirs: 'high' },
      { path: 'notes', mine: 'Mine', theirs: '' },
    ]);
  });

  test("the agent's choice of each field is saved", async () => {
    const lead = server.createLead();
    const phone = await editLeadTwice(lead);

    await chooseFields(phone, ['priority']);

    expect(lead).toMatchObject({ priority: 'high', notes: 'Mine' });
  });

  test('editing on does not overwrite the other phone', async () => {
    const lead = server.createLead();
    const phone = await editLeadTwice(lead);
    await phone.refreshSnapshot();

    await phone.enqueue(saveLead(phone.records.leads.get(lead.id), { notes: 'Mine again' }));
    await phone.sendAll();

    expect(hasFieldConflict(phone.findRefused())).toBe(true);
    expect(lead).toMatchObject({ priority: 'high', notes: '' });
  });

  test('a form that opened with the refused values still conflicts after Discard', async () => {
    const lead = server.createLead();
    const phone = await editLeadTwice(lead);
    await phone.refreshSnapshot();
    const openedLead = phone.records.leads.get(lead.id);
    await phone.runtime.queue.removeUnsent([phone.findRefused().id]);

    const sending = phone.openForm().send(saveLead(openedLead));

    await expect(sending).rejects.toMatchObject({ code: 'version_conflict' });
  });

  test('a third edit made while the agent chooses is a new conflict', async () => {
    const lead = server.createLead();
    const phone = await editLeadTwice(lead);
    const conflict = await loadConflict(phone.runtime, phone.findRefused());
    server.store.update('leads', lead.id, { notes: 'Third' });

    await resolveConflict(phone.runtime, phone.findRefused(), conflict, []);
    await phone.sendAll();

    expect(hasFieldConflict(phone.findRefused())).toBe(true);
    expect(lead.notes).toBe('Third');
  });
});

describe('two phones edit one draft', () => {
  test("the customer's fields are chosen one by one", async () => {
    const draft = server.createDraft();
    const phone = await sendFromTwoPhones(
      [saveDraft(draft, { customer: { address: 'My address' } })],
      [saveDraft(draft, { customer: { mobile: '9000054321' } })],
    );

    await chooseFields(phone, ['customer.mobile']);

    expect(draft.customer).toMatchObject({ address: 'My address', mobile: '9000054321' });
  });

  test('a Submit of a stale draft goes through with the chosen values', async () => {
    const draft = server.createDraft();
    const phone = await sendFromTwoPhones(
      [submitDraft(draft)],
      [saveDraft(draft, { occupation: 'Tailor', notes: 'Theirs' })],
    );

    await chooseFields(phone, ['notes']);

    expect(server.store.accounts).toMatchObject([{ occupation: 'Teacher', notes: 'Theirs' }]);
  });
});

describe('two phones convert one lead', () => {
  test("the second phone's work moves to the first phone's draft", async () => {
    const leadId = server.createLead().id;
    const [ownDraft, otherDraft] = [createNewRecord({ leadId }), createNewRecord({ leadId })];
    const phone = await sendFromTwoPhones(
      [saveDraft(ownDraft, { notes: 'Mine' }), submitDraft(ownDraft), runKyc(ownDraft)],
      [saveDraft(otherDraft)],
    );

    await chooseFields(phone, []);

    expect(server.store.accounts).toMatchObject([
      { id: otherDraft.id, leadId, notes: 'Mine', status: 'kyc_verified' },
    ]);
  });

  test('after the first phone has submitted, the second can keep a draft without the lead', async () => {
    const leadId = server.createLead().id;
    const otherDraft = createNewRecord({ leadId });
    const phone = await sendFromTwoPhones(
      [saveDraft(createNewRecord({ leadId }), { notes: 'Mine' })],
      [saveDraft(otherDraft), submitDraft(otherDraft)],
    );
    expect(canDetachDraft(phone.findRefused())).toBe(true);

    await detachDraft(phone.runtime, phone.findRefused());
    await phone.sendAll();

    expect(server.store.drafts).toMatchObject([{ leadId: null, notes: 'Mine' }]);
  });
});

describe('a Submit whose lead changed on another phone', () => {
  test.each([
    ['reopen', 'converted'],
    ['detach', 'lost'],
  ])('to lost, sent again with %s, leaves the lead %s', async (leadAction, status) => {
    const lead = server.createLead();
    const draft = server.createDraft({ leadId: lead.id });
    const phone = await sendFromTwoPhones([submitDraft(draft)], [changeLeadStatus(lead, 'lost')]);

    await resubmitDraft(phone.runtime, phone.findRefused(), leadAction);
    await phone.sendAll();

    expect(server.store.accounts).toHaveLength(1);
    expect(lead.status).toBe(status);
  });

  test('to deleted can be submitted without the lead', async () => {
    const lead = server.createLead();
    const draft = server.createDraft({ leadId: lead.id });
    const phone = await sendFromTwoPhones([submitDraft(draft), runKyc(draft)], [deleteLead(lead)]);

    const id = await detachDraft(phone.runtime, phone.findRefused());
    await phone.sendAll();

    expect(server.store.accounts).toMatchObject([{ id, leadId: null, status: 'kyc_verified' }]);
  });
});

describe('a late write', () => {
  test('does not revive a deleted lead', async () => {
    const lead = server.createLead();

    const phone = await sendFromTwoPhones([saveLead(lead, { notes: 'Late' })], [deleteLead(lead)]);

    expect(phone.findRefused().error.code).toBe('record_deleted');
    expect(server.store.leads).toEqual([]);
  });

  test('does not turn a submitted account back into a draft', async () => {
    const draft = server.createDraft();
    const phone = await sendFromTwoPhones(
      [saveDraft(draft, { notes: 'Late' })],
      [submitDraft(draft)],
    );

    await phone.refreshSnapshot();

    expect(phone.findRefused().error.code).toBe('draft_already_submitted');
    expect(phone.records.drafts.size).toBe(0);
    expect(phone.records.accounts.get(draft.id).notes).toBe('');
  });
});
