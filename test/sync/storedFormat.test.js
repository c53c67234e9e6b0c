// fixtures/format-1.json is a phone's storage as format version 1 wrote it, with invented data and a
// key of its own. Never regenerate it: a later version adds a migration and a further fixture.
import { startFakeServer } from '../fake-server';
import { PHOTO_BASE64 } from '../support/cameraStandIn';
import { createTestDevice } from '../support/testDevice';
import FORMAT_1_STORAGE from './fixtures/format-1.json';
import { openPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

function openStoredPhone(storage) {
  const device = createTestDevice();
  for (const [storeName, items] of Object.entries(storage)) {
    Object.entries(items).forEach(([key, text]) => device.storage[storeName].set(key, text));
  }
  device.setConnected(false);
  return openPhone({ server, device });
}

describe('storage of format version 1', () => {
  test('opens signed in, with its snapshot and confirmed results', async () => {
    const phone = await openStoredPhone(FORMAT_1_STORAGE);

    expect(phone.state).toMatchObject({ status: 'signedIn', agent: { name: 'Asha Nair' } });
    expect(phone.runtime.snapshotStore.snapshot.getValue().records.leads.size).toBe(1);
    expect([...phone.records.leads.values()]).toMatchObject([
      { fullName: 'Kavya Rao', status: 'contacted' },
      { fullName: 'Meera Joshi', status: 'converted' },
    ]);
  });

  test('keeps the order and state of its commands', async () => {
    const phone = await openStoredPhone(FORMAT_1_STORAGE);

    expect(phone.listStates()).toEqual([
      'changeLeadStatus failed',
      'saveLead queued',
      'changeLeadStatus queued',
      'saveFollowUp queued',
      'completeFollowUp queued',
      'saveDraft queued',
      'submitDraft queued',
      'updateIdentity queued',
      'runKyc queued',
      'discardDraft queued',
    ]);
  });

  test('sends its queued commands and photo', async () => {
    const phone = await openStoredPhone(FORMAT_1_STORAGE);
    await phone.signIn(server.createAgent({ id: phone.state.agent.id }));

    await phone.reconnect();

    expect(phone.listStates()).toEqual(['changeLeadStatus failed']);
    expect(server.store.accounts).toMatchObject([{ status: 'kyc_verified' }]);
    expect(server.getRequests('POST /accounts/{id}/kyc')[0].body.photoBase64).toBe(PHOTO_BASE64);
  });
});
