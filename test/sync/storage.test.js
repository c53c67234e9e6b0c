import { waitFor } from '@testing-library/react-native';
import { discardCommand } from '../../sync/conflicts';
import { FORMAT_VERSION } from '../../sync/storedFormat';
import { PHOTO_BASE64 } from '../support/cameraStandIn';
import { cipher } from '../support/memoryStorage';
import { addFollowUp, createNewRecord, runKyc, saveDraft, saveLead, submitDraft } from './inputs';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

function getStorageKey(command) {
  return `swagat.${server.agent.id}.command.${command.id}`;
}

test('a draft saved offline at step 3 keeps its step and values after the app is killed', async () => {
  const phone = await startPhone({ server, isOnline: false });
  const draft = createNewRecord();
  const input = saveDraft(draft, { customer: { dob: '14/08/19' } }, 3);
  await phone.enqueue(input);

  await phone.restart();

  expect(phone.records.drafts.get(draft.id)).toMatchObject({
    currentStep: 3,
    customer: input.payload.values.customer,
  });
});

test('no customer name, mobile, ID number or photo is readable in storage', async () => {
  const account = server.createAccount();
  const phone = await startPhone({ server });
  const lead = createNewRecord();
  await phone.enqueue(saveLead(lead));
  await phone.sendAll();
  phone.setOnline(false);
  const { name: photoName } = await phone.runtime.photoStore.savePhoto(account.id, PHOTO_BASE64);
  await phone.enqueue(runKyc(account, { photoName }));
  await phone.enqueue(addFollowUp(lead));
  await phone.enqueue(saveDraft(createNewRecord({ leadId: lead.id })));

  const { secureStore, keyValueStore, files } = phone.device.storage;
  const storedText = [...secureStore, ...keyValueStore, ...files]
    .flat()
    .flatMap((text) => [text, Buffer.from(text, 'base64').toString('latin1')])
    .join('\n');

  expect([keyValueStore.size, files.size]).toEqual([4, 2]);
  const { fullName, mobile, idNumber } = account.customer;
  const photoBytes = Buffer.from(PHOTO_BASE64, 'base64').toString('latin1');
  for (const secret of [fullName, mobile, idNumber, PHOTO_BASE64, photoBytes]) {
    expect(storedText.includes(secret)).toBe(false);
  }
});

test('saving a draft makes the same writes with 200 queued commands as with none', async () => {
  async function measureDraftSave(queuedCount) {
    const phone = await startPhone({ server, isOnline: false });
    for (let index = 0; index < queuedCount; index += 1) {
      await phone.enqueue(saveLead(createNewRecord()));
    }
    const setItem = jest.spyOn(phone.device.storage.keyValueStore, 'set');
    const writeFile = jest.spyOn(phone.device.storage.files, 'set');
    await phone.enqueue(saveDraft(createNewRecord()));
    return [...setItem.mock.calls, ...writeFile.mock.calls].map(([, text]) => text.length);
  }

  const [sizesWithNone, sizesWith200] = [await measureDraftSave(0), await measureDraftSave(200)];

  expect([sizesWithNone.length, sizesWith200.length]).toEqual([1, 1]);
  // Only the digits of `position` and `serial` differ.
  expect(sizesWith200[0] - sizesWithNone[0]).toBeLessThanOrEqual(8);
});

describe('with full storage', () => {
  test('a save is rejected, and the draft shows its last stored values', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const draft = createNewRecord();
    await phone.enqueue(saveDraft(draft, { notes: 'Stored' }));
    phone.device.setStorageFull(true);

    const saving = phone.enqueue(saveDraft(draft, { notes: 'Not stored' }));

    await expect(saving).rejects.toMatchObject({ code: 'storage_failed' });
    expect(phone.records.drafts.get(draft.id).notes).toBe('Stored');
  });

  test('a command is not sent until its attempt is stored', async () => {
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(saveDraft(createNewRecord()));
    phone.device.setStorageFull(true);

    phone.setOnline(true);
    await phone.refreshSnapshot();
    expect(server.getRequests('PUT /drafts/{id}')).toEqual([]);
    phone.device.setStorageFull(false);
    await phone.sendAll();

    expect(server.store.drafts).toHaveLength(1);
  });

  test('an answer that could not be stored is stored before the next command', async () => {
    const phone = await startPhone({ server });
    const draft = createNewRecord();
    const releaseResponse = server.holdResponses('PUT /drafts/{id}');
    await phone.enqueue(saveDraft(draft));
    await waitFor(() => expect(server.store.drafts).toHaveLength(1));
    phone.device.setStorageFull(true);
    releaseResponse();
    await phone.sendAll();
    phone.device.setStorageFull(false);

    await phone.enqueue(submitDraft(draft));
    await phone.sendAll();
    phone.setOnline(false);
    await phone.restart();

    expect(phone.listUnsent()).toEqual([]);
  });
});

describe('an unreadable item', () => {
  async function startWithDamagedCommand() {
    const phone = await startPhone({ server, isOnline: false });
    const damaged = await phone.enqueue(saveLead(createNewRecord()));
    await phone.enqueue(saveDraft(createNewRecord()));
    phone.device.storage.keyValueStore.set(getStorageKey(damaged), 'damaged');
    await phone.restart();
    return phone;
  }

  test('is listed as failed, and the other commands are sent', async () => {
    const phone = await startWithDamagedCommand();

    await phone.reconnect();

    expect(phone.listStates()).toEqual(['unreadable failed']);
    expect(server.store.drafts).toHaveLength(1);
  });

  test('can be discarded', async () => {
    const phone = await startWithDamagedCommand();

    await discardCommand(phone.runtime, phone.findRefused());
    await phone.restart();

    expect(phone.listStates()).toEqual(['saveDraft queued']);
  });

  test('that is the snapshot leaves the queue intact', async () => {
    const phone = await startPhone({ server, isOnline: false });
    await phone.enqueue(saveDraft(createNewRecord()));
    phone.device.storage.files.set(`swagat.${server.agent.id}.cache.snapshot`, 'damaged');

    await phone.restart();

    expect(phone.records.drafts.size).toBe(1);
  });

  test('of a newer format version is neither sent nor changed', async () => {
    const phone = await startPhone({ server, isOnline: false });
    const command = await phone.enqueue(saveLead(createNewRecord()));
    const { secureStore, keyValueStore } = phone.device.storage;
    const sealedText = await cipher.encrypt(
      secureStore.get(`swagat.key.${server.agent.id}`),
      JSON.stringify({ formatVersion: FORMAT_VERSION + 1, data: command }),
    );
    keyValueStore.set(getStorageKey(command), sealedText);

    await phone.restart();
    await phone.reconnect();
    await phone.refreshSnapshot();

    expect(phone.listStates()).toEqual(['unreadable failed']);
    expect(keyValueStore.get(getStorageKey(command))).toBe(sealedText);
  });
});
