import { waitFor } from '@testing-library/react-native';
import { issueKit } from '../../sync/actions';
import { changeLeadStatus, createNewRecord, saveLead, submitDraft } from './inputs';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

/** Returns a form whose first attempt to send `input` has failed. */
async function openFailedForm(phone, input) {
  const form = phone.openForm();
  await expect(form.send(input)).rejects.toThrow();
  return form;
}

test('a failed save is not shown in the lists', async () => {
  const phone = await startPhone({ server });
  server.failRequests('POST /leads');

  await openFailedForm(phone, saveLead(createNewRecord()));

  expect(phone.records.leads.size).toBe(0);
});

test('a failed save is not sent in the background', async () => {
  const phone = await startPhone({ server });
  server.failRequests('POST /leads', { count: 1 });
  await openFailedForm(phone, saveLead(createNewRecord()));

  phone.runtime.sender.sendNow();

  expect(phone.runtime.sender.inFlight.getValue().size).toBe(0);
});

test('closing the form withdraws a failed save', async () => {
  const phone = await startPhone({ server, isOnline: false });
  const form = await openFailedForm(phone, saveLead(createNewRecord()));

  await form.cancel();
  await phone.restart();

  expect(phone.commands).toEqual([]);
});

test('closing the form while its command is being stored leaves no held command', async () => {
  const phone = await startPhone({ server, isOnline: false });
  const form = phone.openForm();

  await Promise.allSettled([form.send(saveLead(createNewRecord())), form.cancel()]);

  expect(phone.commands).toEqual([]);
});

test('closing the form keeps what was saved on the phone', async () => {
  const phone = await startPhone({ server, isOnline: false });
  const form = phone.openForm();

  await Promise.all([form.saveOnPhone(saveLead(createNewRecord())), form.cancel()]);

  expect(phone.listStates()).toEqual(['saveLead queued']);
});

test('two taps on Save send one request', async () => {
  const lead = server.createLead();
  const phone = await startPhone({ server });
  const form = phone.openForm();
  const input = changeLeadStatus(lead, 'contacted');

  await Promise.all([form.send(input), form.send(input)]);

  expect(server.getRequests('POST /leads/{id}/status-events')).toHaveLength(1);
});

test('a Submit whose response was lost succeeds on retry, with one account', async () => {
  const input = submitDraft(server.createDraft());
  const phone = await startPhone({ server });
  server.dropResponses('POST /drafts/{id}/submit', { count: 1 });
  const form = await openFailedForm(phone, input);

  const { accounts } = await form.send(input);

  expect(server.store.accounts).toMatchObject([{ id: accounts[0].id }]);
});

test('"Save on this phone" continues a lost attempt, also after the record was refetched', async () => {
  const lead = server.createLead();
  const phone = await startPhone({ server });
  server.dropResponses('POST /leads/{id}/status-events', { count: 1 });
  const form = await openFailedForm(phone, changeLeadStatus(lead, 'contacted'));

  await form.saveOnPhone(changeLeadStatus({ ...lead, version: 2 }, 'contacted'));
  await phone.sendAll();

  expect(phone.listUnsent()).toEqual([]);
  expect(server.store.statusEvents.map(({ to }) => to)).toEqual(['new', 'contacted']);
});

test('values edited after a lost response update the lead that the first attempt created', async () => {
  const phone = await startPhone({ server });
  const lead = createNewRecord();
  server.dropResponses('POST /leads', { count: 1 });
  const form = await openFailedForm(phone, saveLead(lead, { notes: 'First' }));

  await form.send(saveLead(lead, { notes: 'Second' }));

  expect(server.store.leads).toMatchObject([{ notes: 'Second' }]);
});

test('a save that was withdrawn in flight is shown once the server confirms it', async () => {
  const phone = await startPhone({ server });
  const releaseResponse = server.holdResponses('POST /leads');
  const form = phone.openForm();
  const sending = form.send(saveLead(createNewRecord())).catch(() => {});
  await waitFor(() => expect(server.store.leads).toHaveLength(1));

  await form.cancel();
  await sending;
  releaseResponse();

  await waitFor(() => expect(phone.records.leads.size).toBe(1));
});

test('a save behind a refused change says that it is blocked', async () => {
  const lead = server.createLead();
  const phone = await startPhone({ server });
  await phone.enqueue(changeLeadStatus(lead, 'new'));
  await phone.sendAll();

  const sending = phone.openForm().send(saveLead(lead));

  await expect(sending).rejects.toMatchObject({ code: 'blocked_by_earlier_change' });
});

test('a kit issue whose response was lost succeeds on retry', async () => {
  const account = server.createAccount({ status: 'kyc_verified' });
  const phone = await startPhone({ server });
  const idempotencyKey = phone.runtime.createId();
  const options = { account, kitId: server.createKit().id, idempotencyKey };
  server.dropResponses('POST /instakits/{id}/issue', { count: 1 });
  await expect(issueKit(phone.runtime, options)).rejects.toThrow('network_error');

  await issueKit(phone.runtime, options);

  expect(phone.records.accounts.get(account.id).status).toBe('active');
});
