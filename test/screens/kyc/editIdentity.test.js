import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { findButton, KYC_REJECTION_REASON, pressButton, replaceText } from '../../support';
import { openAccountScreen } from './support';

const UPDATE_ROUTE = 'PATCH /accounts/{id}';

function openEditor(options) {
  return openAccountScreen(ROUTES.editIdentity, { status: 'kyc_failed', ...options });
}

test('the form shows the stored details and the reason for the rejection', async () => {
  await openEditor();

  expect(await screen.findByLabelText('Date of birth')).toHaveDisplayValue('14/08/1990');
  expect(screen.getByText(KYC_REJECTION_REASON)).toBeOnTheScreen();
});

test('saved details lead to Verify', async () => {
  const { account } = await openEditor();
  await replaceText('Full name', 'Meera A. Joshi');

  await pressButton('Save details');

  expect(await findButton('Verify')).toBeOnTheScreen();
  expect(account).toMatchObject({
    status: 'pending_kyc',
    customer: { fullName: 'Meera A. Joshi' },
  });
});

test('an invalid value is not sent', async () => {
  const { server } = await openEditor();
  await replaceText('Mobile', '900001234');

  await pressButton('Save details');

  expect(await screen.findByText(/Enter all 10 digits/)).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a failed save keeps the form', async () => {
  const { server } = await openEditor();
  server.failRequests(UPDATE_ROUTE);
  await replaceText('Full name', 'Meera A. Joshi');

  await pressButton('Save details');

  expect(await findButton('Save on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Meera A. Joshi');
});

test('an offline correction is sent before the KYC request that follows it', async () => {
  const customer = { idNumber: '234123410000' };
  const { app, account } = await openEditor({ customer });
  await app.setOnline(false);
  await replaceText('ID number', '234123412346');
  await pressButton('Save on this phone');
  await pressButton('Verify');
  await findButton('Done');

  await app.setOnline(true);

  await waitFor(() => expect(account.status).toBe('kyc_verified'));
});

test('a KYC result that arrives after the form opened is not a conflict', async () => {
  const { server, account } = await openEditor({ status: 'pending_verification' });
  await screen.findByText(/Details cannot be edited/);
  server.finishKyc(account.id, 'rejected');

  await pressButton('Save details');

  expect(await findButton('Verify')).toBeOnTheScreen();
});

test('details that another phone changed are not overwritten', async () => {
  const { server, account } = await openEditor();
  await replaceText('Full name', 'Meera A. Joshi');
  const customer = { ...account.customer, fullName: 'Mira Joshi' };
  server.store.update('accounts', account.id, { customer, kycReason: 'Second rejection' });
  await screen.findByText('Second rejection');

  await pressButton('Save details');

  expect(await findButton('Choose what to keep')).toBeOnTheScreen();
  expect(account.customer.fullName).toBe('Mira Joshi');
});

test('closing a changed form asks first', async () => {
  await openEditor();
  await replaceText('Full name', 'Meera A. Joshi');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
