import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { pressButton, renderApp, startFakeServer } from '../../support';

export const KYC_ROUTE = 'POST /accounts/{id}/kyc';
export const REJECTED_CUSTOMER = { idNumber: '234123410000' };

/**
 * Opens `routeName` for a new account, above its Account detail.
 * @param options Other options are the account's fields.
 */
export async function openAccountScreen(routeName, { camera, ...accountFields } = {}) {
  const server = await startFakeServer();
  const account = server.createAccount(accountFields);
  const app = await renderApp({ server, camera });
  await app.waitForSnapshot();
  await app.navigate(ROUTES.accountDetail, { accountId: account.id });
  await app.navigate(routeName, { accountId: account.id });

  return { server, account, app };
}

export const openKyc = (options) => openAccountScreen(ROUTES.kyc, options);

export async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Capture');
  await screen.findByLabelText('The captured ID');
}
