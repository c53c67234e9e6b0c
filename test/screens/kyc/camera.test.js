import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { findButton, findHeading, pressButton, replaceText } from '../../support';
import { KYC_ROUTE, openKyc, REJECTED_CUSTOMER, takePhoto } from './support';

describe('the camera', () => {
  async function openCamera(options) {
    const context = await openKyc(options);
    await pressButton('Take photo');
    await screen.findByTestId('photo-view');
    return context;
  }

  test('the permission is asked for at the first use', async () => {
    const { app } = await openCamera({ camera: { permission: 'undetermined' } });

    expect(app.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the torch can be turned on', async () => {
    const { app } = await openCamera();

    await app.user.press(screen.getByRole('switch', { name: 'Torch' }));

    expect(screen.getByTestId('photo-view')).toHaveProp('isTorchOn', true);
  });

  test('it is unmounted while the app is in the background', async () => {
    const { app } = await openCamera();

    await app.setActive(false);
    expect(screen.queryByTestId('photo-view')).toBeNull();

    await app.setActive(true);
    expect(screen.getByTestId('photo-view')).toBeOnTheScreen();
  });

  test('it is unmounted while another screen covers it', async () => {
    const { app } = await openCamera();

    await app.navigate(ROUTES.unsentChanges);

    expect(screen.queryByTestId('photo-view', { includeHiddenElements: true })).toBeNull();
  });

  test('going back closes the camera and keeps the KYC screen', async () => {
    const { app } = await openCamera();

    await app.goBack();

    expect(await findButton('Verify')).toBeOnTheScreen();
  });

  test('a camera that does not start is explained', async () => {
    const { app } = await openCamera();

    app.camera.failToStart('photo-view');

    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
  });

  test('a failed capture is reported', async () => {
    const { app } = await openCamera();
    app.camera.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Capture');

    expect(await screen.findByText(/The photo was not taken/)).toBeOnTheScreen();
  });

  test('a photo that cannot be stored is reported', async () => {
    const { app } = await openCamera();
    app.device.setStorageFull(true);

    await pressButton('Capture');

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  });

  test('the photo survives a restart', async () => {
    const { app, account } = await openKyc();
    await takePhoto();

    await app.restart();
    await app.navigate(ROUTES.kyc, { accountId: account.id });

    expect(await findButton('Retake')).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  const openDeniedKyc = (options) => openKyc({ camera: { permission: 'denied' }, ...options });

  test('a refused prompt leads to Open settings', async () => {
    const camera = { permission: 'undetermined', promptAnswer: 'denied' };
    const { app } = await openKyc({ camera });

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(app.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the typed ID number is the one that is verified', async () => {
    const { account } = await openDeniedKyc({
      customer: REJECTED_CUSTOMER,
    });
    await replaceText('ID number', '2341 2341 2346');

    await pressButton('Verify');

    await findHeading('Issue Instakit');
    expect(account.customer.idNumber).toBe('234123412346');
  });

  test('an invalid ID number is not sent', async () => {
    const { server } = await openDeniedKyc();
    await replaceText('ID number', '12');

    await pressButton('Verify');

    expect(await screen.findByText(/Use 4 to 20 letters and digits/)).toBeOnTheScreen();
    expect(server.getRequests(KYC_ROUTE)).toEqual([]);
  });

  test('a grant in Settings offers the photo without opening the camera', async () => {
    const camera = { permission: 'undetermined', promptAnswer: 'denied' };
    const { app } = await openKyc({ camera });
    await pressButton('Take photo');
    await findButton('Open settings');

    await app.camera.setPermission('granted');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });
});
