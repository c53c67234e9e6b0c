import { setImmediate as runPendingPromises } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { runKyc } from '../../sync/actions';
import { PHOTO_BASE64 } from '../support/cameraStandIn';
import { startFakeServer } from '../fake-server';
import { startPhone } from './phone';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

async function startWithPhoto({ idNumber = '234123412346', isOnline } = {}) {
  const account = server.createAccount({ customer: { idNumber } });
  const phone = await startPhone({ server, isOnline });
  const { name } = await phone.runtime.photoStore.savePhoto(account.id, PHOTO_BASE64);
  return { phone, account, verify: () => runKyc(phone.runtime, account, { photoName: name }) };
}

function listPhotoFiles(phone) {
  return [...phone.device.storage.files.keys()].filter((name) => name.includes('.photo.'));
}

test('KYC offline marks the account as pending verification', async () => {
  const { phone, account, verify } = await startWithPhoto({ isOnline: false });

  expect(await verify()).toBe('pending_verification');

  expect(phone.records.accounts.get(account.id).status).toBe('pending_verification');
});

test('a queued photo is sent after the cache is cleared and the app restarts', async () => {
  const { phone, verify } = await startWithPhoto({ isOnline: false });
  await verify();
  await phone.runtime.readCache.close();

  await phone.restart();
  await phone.reconnect();

  const [{ body }] = server.getRequests('POST /accounts/{id}/kyc');
  expect(body.photoBase64).toBe(PHOTO_BASE64);
});

test('a queued photo survives sign-out', async () => {
  const { phone, account, verify } = await startWithPhoto({ isOnline: false });
  await verify();
  await phone.manager.signOut();

  await phone.signIn(server.agent);
  await phone.reconnect();

  expect(account.status).toBe('kyc_verified');
});

test('a retake removes the earlier photo', async () => {
  const { phone, account } = await startWithPhoto();

  await phone.runtime.photoStore.savePhoto(account.id, 'UmV0YWtl');

  expect(listPhotoFiles(phone)).toHaveLength(1);
  expect((await phone.runtime.photoStore.findPhoto(account.id)).base64).toBe('UmV0YWtl');
});

test('a retake does not change a queued request', async () => {
  const { phone, account, verify } = await startWithPhoto({ isOnline: false });
  await verify();

  await phone.runtime.photoStore.savePhoto(account.id, 'UmV0YWtl');
  await phone.reconnect();

  const [{ body }] = server.getRequests('POST /accounts/{id}/kyc');
  expect(body.photoBase64).toBe(PHOTO_BASE64);
});

test('the photo is removed once the account is verified', async () => {
  const { phone, verify } = await startWithPhoto();

  await verify();

  await waitFor(() => expect(listPhotoFiles(phone)).toEqual([]));
});

test('the photo is kept for a replay while the answer could not be stored', async () => {
  const { phone, account, verify } = await startWithPhoto();
  const releaseResponse = server.holdResponses('POST /accounts/{id}/kyc');
  const verifying = verify();
  await waitFor(() => expect(account.status).toBe('kyc_verified'));
  jest.spyOn(phone.device.storage.keyValueStore, 'set').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  releaseResponse();
  await verifying;
  await runPendingPromises();

  await phone.restart();
  await phone.sendAll();

  expect(phone.listUnsent()).toEqual([]);
});

test('the photo is kept after a rejection', async () => {
  const { phone, verify } = await startWithPhoto({ idNumber: '234123410000' });

  expect(await verify()).toBe('kyc_failed');
  await phone.refreshSnapshot();

  expect(listPhotoFiles(phone)).toHaveLength(1);
});

test('an unreadable photo fails the request instead of sending it without one', async () => {
  const { phone, verify } = await startWithPhoto();
  phone.device.storage.files.set(listPhotoFiles(phone)[0], 'damaged');

  await expect(verify()).rejects.toMatchObject({ code: 'photo_unreadable' });

  expect(server.getRequests('POST /accounts/{id}/kyc')).toEqual([]);
});
