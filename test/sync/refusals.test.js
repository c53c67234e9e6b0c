import { waitFor } from '@testing-library/react-native';
import { deleteLead, discardDraft } from '../../sync/actions';
import { listDependents } from '../../sync/commandList';
import { discardCommand } from '../../sync/conflicts';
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

const REFUSAL = { code: 'validation_failed', fieldErrors: { mobile: 'invalid' }, count: 1 };

/** Returns a phone whose new lead was refused, with a status change behind it. */
async function startWithRefusedLead() {
  const phone = await startPhone({ server, isOnline: false });
  const lead = createNewRecord();
  await phone.enqueue(saveLead(lead));
  await phone.enqueue(changeLeadStatus(lead, 'contacted'));
  server.failRequests('POST /leads', REFUSAL);
  await phone.reconnect();
  return { phone, lead };
}

describe('a refused command', () => {
  test("blocks its customer's later commands, across a restart", async () => {
    const { phone } = await startWithRefusedLead();

    await phone.restart();

    expect(phone.listStates()).toEqual(['saveLead failed', 'changeLeadStatus blocked']);
  });

  test('of drafts A, B and C, leaves A and C sent and B editable with the reason', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const [draftA, draftB, draftC] = [createNewRecord(), createNewRecord(), createNewRecord()];
    for (const draft of [draftA, draftB, draftC]) await phone.enqueue(saveDraft(draft));
    const when = ({ params }) => params.id === draftB.id;
    server.failRequests('PUT /drafts/{id}', { ...REFUSAL, when });

    await phone.reconnect();

    const sentIds = server.store.drafts.map(({ id }) => id);
    expect(sentIds.sort()).toEqual([draftA.id, draftC.id].sort());
    expect(phone.records.drafts.get(draftB.id).syncState).toBe('refused');
    expect(phone.findRefused().error.fieldErrors).toEqual(REFUSAL.fieldErrors);
  });

  test('is replaced by its fix, at the same index and under a new key', async () => {
    const { phone, lead } = await startWithRefusedLead();

    await phone.enqueue(saveLead(lead, { mobile: '9000054321' }));
    await phone.sendAll();

    const [refused, fixed] = server.getRequests('POST /leads');
    expect(fixed.idempotencyKey).not.toBe(refused.idempotencyKey);
    expect(server.store.leads).toMatchObject([{ mobile: '9000054321', status: 'contacted' }]);
  });

  test('is not followed by older values once it is fixed', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const lead = createNewRecord();
    await phone.enqueue(saveLead(lead, { notes: 'Refused' }));
    await phone.enqueue(saveLead(lead, { notes: 'Blocked' }));
    server.failRequests('POST /leads', REFUSAL);
    await phone.reconnect();

    await phone.enqueue(saveLead(lead, { notes: 'Fixed' }));
    await phone.sendAll();

    expect(server.store.find('leads', lead.id).notes).toBe('Fixed');
  });

  test('is sent again on Retry, and unblocks the rest', async () => {
    const { phone } = await startWithRefusedLead();

    await phone.runtime.queue.rewrite([phone.findRefused().id]);
    await phone.sendAll();

    expect(server.store.leads).toMatchObject([{ status: 'contacted' }]);
  });

  test('that is a Submit lets the correction of its draft go first', async () => {
    const draft = server.createDraft({ occupation: '' });
    const openedDraft = { ...draft };
    const phone = await startPhone({ server });
    await phone.enqueue(submitDraft(openedDraft));
    await phone.sendAll();

    await phone.enqueue(saveDraft(openedDraft, { occupation: 'Tailor' }));
    await phone.enqueue(submitDraft(openedDraft, { occupation: 'Tailor' }));
    await phone.sendAll();

    expect(server.store.accounts).toMatchObject([{ occupation: 'Tailor' }]);
  });
});

describe('Discard', () => {
  test('of a new lead removes everything that needs the lead, and nothing else', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const lead = createNewRecord();
    const draft = createNewRecord({ leadId: lead.id });
    const creation = await phone.enqueue(saveLead(lead));
    const unrelated = await phone.enqueue(saveLead(createNewRecord()));
    for (const input of [addFollowUp(lead), saveDraft(draft), submitDraft(draft), runKyc(draft)]) {
      await phone.enqueue(input);
    }

    await discardCommand(phone.runtime, creation);
    await phone.restart();

    expect(phone.commands.map(({ id }) => id)).toEqual([unrelated.id]);
  });

  test("of an edit leaves the lead's follow-up", async () => {
    const lead = server.createLead();
    const phone = await startPhone({ server, isOnline: false });
    const edit = await phone.enqueue(saveLead(lead, { notes: 'Edited' }));
    await phone.enqueue(addFollowUp(lead));

    expect(listDependents(phone.commands, edit)).toEqual([]);
  });
});

describe('discarding a draft', () => {
  test('queues nothing when the draft never left the phone', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const draft = createNewRecord();
    await phone.enqueue(saveDraft(draft));

    await discardDraft(phone.runtime, draft);

    expect(phone.commands).toEqual([]);
  });

  test('deletes it after a save whose outcome is unknown', async () => {
    const phone = await startPhone({ server });
    const draft = createNewRecord();
    const releaseSave = server.holdRequests('PUT /drafts/{id}');
    await phone.enqueue(saveDraft(draft));
    await waitFor(() => expect(server.getRequests('PUT /drafts/{id}')).toHaveLength(1));

    await discardDraft(phone.runtime, draft);
    expect(phone.listStates()).toEqual(['saveDraft queued', 'discardDraft queued']);
    releaseSave();
    await phone.sendAll();

    expect(server.store.drafts).toEqual([]);
    expect(phone.records.drafts.size).toBe(0);
  });
});

describe('deleting a lead', () => {
  test('drops its refused and blocked work', async () => {
    const { phone, lead } = await startWithRefusedLead();

    await deleteLead(phone.runtime, lead);

    expect(phone.listUnsent()).toEqual([]);
    expect(phone.records.leads.size).toBe(0);
  });

  test('keeps its refused and blocked work when the deletion fails', async () => {
    const { phone, lead } = await startWithRefusedLead();
    server.failRequests('DELETE /leads/{id}');

    await expect(deleteLead(phone.runtime, lead)).rejects.toMatchObject({ status: 500 });

    expect(phone.listStates()).toEqual(['saveLead failed', 'changeLeadStatus blocked']);
  });

  test('is not queued offline', async () => {
    const lead = server.createLead();
    const phone = await startPhone({ server, isOnline: false });

    await expect(deleteLead(phone.runtime, lead)).rejects.toMatchObject({ code: 'offline' });

    expect(phone.commands).toEqual([]);
  });
});
