import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { renderApp, startFakeServer } from '../../support';

export const KYC_ROUTE = 'POST /accounts/{id}/kyc';

export const findButton = (name) => screen.findByRole('button', { name });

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

  async function pressButton(name) {
    await app.user.press(await screen.findByRole('button', { name, busy: false }));
  }

  async function replaceText(label, text) {
    await app.user.paste(await screen.findByLabelText(label), text);
  }

  return { server, account, app, pressButton, replaceText };
}
