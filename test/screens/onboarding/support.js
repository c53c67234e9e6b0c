import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { renderApp, startFakeServer } from '../../support';

export const findStep = (title) => screen.findByRole('heading', { name: title });
export const getInput = (label) => screen.getByLabelText(label);
export const enterText = (label, text) => fireEvent.changeText(getInput(label), text);

/** Presses without the delay of `userEvent`, during which a scheduled autosave could run. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

export async function pressSubmit(name = 'Submit') {
  const buttons = await screen.findByTestId('submit-buttons');
  await waitFor(() => expect(buttons).not.toHaveStyle({ pointerEvents: 'none' }));
  await pressButton(name);
}

export const findAccountDetail = () => screen.findByRole('button', { name: 'Run KYC' });

export async function openWizard(app, params) {
  await app.navigate(ROUTES.wizard, params);
  await screen.findByText(/^Step \d of 5/);
}

/** Starts the app on `server`, with its offline copy stored, and opens the wizard. */
export async function renderWizard(server, params) {
  const app = await renderApp({ server });
  await app.waitForSnapshot();
  await openWizard(app, params);
  return app;
}

/** Opens the wizard on a stored draft, which is complete apart from `fields`. */
export async function renderDraft(fields) {
  const server = await startFakeServer();
  const draft = server.createDraft(fields);
  const app = await renderWizard(server, { draftId: draft.id });
  return { server, draft, app };
}

export function waitForServerDraft(server, expectedFields) {
  return waitFor(() => expect(server.store.drafts).toMatchObject([expectedFields]));
}
