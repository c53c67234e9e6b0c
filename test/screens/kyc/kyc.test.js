import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import { ROUTES } from '../../../navigation/routes';
import { KYC_REJECTION_REASON, PHOTO_BASE64 } from '../../support';
import { findButton, KYC_ROUTE, openAccountScreen } from './support';

const REJECTED_CUSTOMER = { idNumber: '234123410000' };
const UNANSWERED_CUSTOMER = { idNumber: '234123411111' };

const openKyc = (options) => openAccountScreen(ROUTES.kyc, options);
const findHeading = (name) => screen.findByRole('heading', { name });

async function takePhoto(pressButton) {
  await pressButton('Take photo');
  await pressButton('Capture');
  await screen.findByLabelText('The captured ID');
}

describe('Verify', () => {
  test('the ID details and the consent line come first', async () => {
    await openKyc();

    expect(await screen.findByText('234123412346')).toBeOnTheScreen();
    expect(screen.getByText(/you confirm that the customer consents/)).toBeOnTheScreen();
  });

  test('a verified ID leads straight to Issue Instakit', async () => {
    const { pressButton } = await openKyc();

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });

  test('the request carries the photo', async () => {
    const { server, pressButton } = await openKyc();
    await takePhoto(pressButton);

    await pressButton('Verify');

    await findHeading('Issue Instakit');
    expect(server.getRequests(KYC_ROUTE)).toMatchObject([{ body: { photoBase64: PHOTO_BASE64 } }]);
  });

  test('a result does not move an agent who has left the screen', async () => {
    const { server, pressButton } = await openKyc();
    const releaseRequests = server.holdRequests(KYC_ROUTE);
    await pressButton('Verify');
    await findHeading('Verifying the ID');
    await pressButton('Go back');

    releaseRequests();

    expect(await findButton('Issue Instakit')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Issue Instakit' })).toBeNull();
  });

  test('a refused request says why and can be repeated', async () => {
    const { server, pressButton } = await openKyc();
    server.failRequests(KYC_ROUTE, { code: 'photo_invalid', count: 1 });
    await pressButton('Verify');
    await screen.findAllByText(/The photo could not be read/);

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });
});

describe('a rejection', () => {
  test('the reason shows, and Edit details and retry replaces Verify', async () => {
    const { pressButton } = await openKyc({ customer: REJECTED_CUSTOMER });

    await pressButton('Verify');

    expect(await screen.findByText(KYC_REJECTION_REASON)).toBeOnTheScreen();
    expect(await findButton('Edit details and retry')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
  });

  test('a new photo alone allows a retry', async () => {
    const { pressButton } = await openKyc({ status: 'kyc_failed' });
    await takePhoto(pressButton);

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });
});

describe('pending verification', () => {
  test('an offline request is sent on reconnecting', async () => {
    const { app, pressButton } = await openKyc();
    await app.setOnline(false);
    await pressButton('Verify');
    await findHeading('Pending verification');

    await app.setOnline(true);

    expect(await findHeading('KYC verified')).toBeOnTheScreen();
  });

  test('a request without a response stops the wait after the timeout', async () => {
    const { server, pressButton } = await openKyc();
    server.holdRequests(KYC_ROUTE);

    await pressButton('Verify');

    const waitOptions = { timeout: 2 * REQUEST_TIMEOUT_MS };
    expect(await screen.findByText('Pending verification', {}, waitOptions)).toBeOnTheScreen();
  });

  test('a server fault is not shown as a rejection', async () => {
    const { server, pressButton } = await openKyc();
    server.failRequests(KYC_ROUTE);

    await pressButton('Verify');

    expect(await findHeading('Pending verification')).toBeOnTheScreen();
  });

  test.each([
    ['verified', 'Issue Instakit'],
    ['rejected', 'Edit details and retry'],
  ])('a late %s result offers "%s"', async (result, expectedButton) => {
    const { server, account, pressButton } = await openKyc({ customer: UNANSWERED_CUSTOMER });
    await pressButton('Verify');
    await screen.findByText(/has not answered yet/);

    server.finishKyc(account.id, result);

    expect(await findButton(expectedButton)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  async function openCamera(options) {
    const context = await openKyc(options);
    await context.pressButton('Take photo');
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
    const { app, pressButton } = await openCamera();
    app.camera.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Capture');

    expect(await screen.findByText(/The photo was not taken/)).toBeOnTheScreen();
  });

  test('a photo that cannot be stored is reported', async () => {
    const { app, pressButton } = await openCamera();
    app.device.setStorageFull(true);

    await pressButton('Capture');

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  });

  test('the photo survives a restart', async () => {
    const { app, account, pressButton } = await openKyc();
    await takePhoto(pressButton);

    await app.restart();
    await app.navigate(ROUTES.kyc, { accountId: account.id });

    expect(await findButton('Retake')).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  const openDeniedKyc = (options) => openKyc({ camera: { permission: 'denied' }, ...options });

  test('a refused prompt leads to Open settings', async () => {
    const camera = { permission: 'undetermined', promptAnswer: 'denied' };
    const { app, pressButton } = await openKyc({ camera });

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(app.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the typed ID number is the one that is verified', async () => {
    const { account, pressButton, replaceText } = await openDeniedKyc({
      customer: REJECTED_CUSTOMER,
    });
    await replaceText('ID number', '2341 2341 2346');

    await pressButton('Verify');

    await findHeading('Issue Instakit');
    expect(account.customer.idNumber).toBe('234123412346');
  });

  test('an invalid ID number is not sent', async () => {
    const { server, pressButton, replaceText } = await openDeniedKyc();
    await replaceText('ID number', '12');

    await pressButton('Verify');

    expect(await screen.findByText(/Use 4 to 20 letters and digits/)).toBeOnTheScreen();
    expect(server.getRequests(KYC_ROUTE)).toEqual([]);
  });

  test('a grant in Settings offers the photo without opening the camera', async () => {
    const camera = { permission: 'undetermined', promptAnswer: 'denied' };
    const { app, pressButton } = await openKyc({ camera });
    await pressButton('Take photo');
    await findButton('Open settings');

    await app.camera.setPermission('granted');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });
});
