import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import {
  findButton,
  findHeading,
  KYC_REJECTION_REASON,
  PHOTO_BASE64,
  pressButton,
} from '../../support';
import { KYC_ROUTE, openKyc, REJECTED_CUSTOMER, takePhoto } from './support';

const UNANSWERED_CUSTOMER = { idNumber: '234123411111' };

describe('Verify', () => {
  test('the ID details and the consent line come first', async () => {
    await openKyc();

    expect(await screen.findByText('234123412346')).toBeOnTheScreen();
    expect(screen.getByText(/you confirm that the customer consents/)).toBeOnTheScreen();
  });

  test('a verified ID leads straight to Issue Instakit', async () => {
    await openKyc();

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });

  test('the request carries the photo', async () => {
    const { server } = await openKyc();
    await takePhoto();

    await pressButton('Verify');

    await findHeading('Issue Instakit');
    expect(server.getRequests(KYC_ROUTE)).toMatchObject([{ body: { photoBase64: PHOTO_BASE64 } }]);
  });

  test('a result does not move an agent who has left the screen', async () => {
    const { server } = await openKyc();
    const releaseRequests = server.holdRequests(KYC_ROUTE);
    await pressButton('Verify');
    await findHeading('Verifying the ID');
    await pressButton('Go back');

    releaseRequests();

    expect(await findButton('Issue Instakit')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Issue Instakit' })).toBeNull();
  });

  test('a refused request says why and can be repeated', async () => {
    const { server } = await openKyc();
    server.failRequests(KYC_ROUTE, { code: 'photo_invalid', count: 1 });
    await pressButton('Verify');
    await screen.findAllByText(/The photo could not be read/);

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });
});

describe('a rejection', () => {
  test('the reason shows, and Edit details and retry replaces Verify', async () => {
    await openKyc({ customer: REJECTED_CUSTOMER });

    await pressButton('Verify');

    expect(await screen.findByText(KYC_REJECTION_REASON)).toBeOnTheScreen();
    expect(await findButton('Edit details and retry')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
  });

  test('a new photo alone allows a retry', async () => {
    await openKyc({ status: 'kyc_failed' });
    await takePhoto();

    await pressButton('Verify');

    expect(await findHeading('Issue Instakit')).toBeOnTheScreen();
  });
});

describe('pending verification', () => {
  test('an offline request is sent on reconnecting', async () => {
    const { app } = await openKyc();
    await app.setOnline(false);
    await pressButton('Verify');
    await findHeading('Pending verification');

    await app.setOnline(true);

    expect(await findHeading('KYC verified')).toBeOnTheScreen();
  });

  test('a request without a response stops the wait after the timeout', async () => {
    const { server } = await openKyc();
    server.holdRequests(KYC_ROUTE);

    await pressButton('Verify');

    const waitOptions = { timeout: 2 * REQUEST_TIMEOUT_MS };
    expect(await screen.findByText('Pending verification', {}, waitOptions)).toBeOnTheScreen();
  });

  test('a server fault is not shown as a rejection', async () => {
    const { server } = await openKyc();
    server.failRequests(KYC_ROUTE);

    await pressButton('Verify');

    expect(await findHeading('Pending verification')).toBeOnTheScreen();
  });

  test.each([
    ['verified', 'Issue Instakit'],
    ['rejected', 'Edit details and retry'],
  ])('a late %s result offers "%s"', async (result, expectedButton) => {
    const { server, account } = await openKyc({ customer: UNANSWERED_CUSTOMER });
    await pressButton('Verify');
    await screen.findByText(/has not answered yet/);

    server.finishKyc(account.id, result);

    expect(await findButton(expectedButton)).toBeOnTheScreen();
  });
});
