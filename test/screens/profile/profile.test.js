import { screen, waitFor } from '@testing-library/react-native';

import { APP_VERSION, pressButton, renderApp, startFakeServer } from '../../support';

const NEW_PASSWORD = 'three plain words';

let server;
let app;

async function submitPasswords({ current = server.agent.password, repeated = NEW_PASSWORD } = {}) {
  await pressButton(/Change password/);
  await app.user.paste(screen.getByLabelText('Current password'), current);
  await app.user.paste(screen.getByLabelText('New password'), NEW_PASSWORD);
  await app.user.paste(screen.getByLabelText('Repeat the new password'), repeated);
  await pressButton('Save password');
}

beforeEach(async () => {
  server = await startFakeServer();
  app = await renderApp({ server });
  await app.user.press(screen.getByRole('tab', { name: 'Profile' }));
});

test('shows the name, branch, role and app version', async () => {
  for (const text of ['Asha Nair', 'Kothrud · PN1', 'Agent', APP_VERSION]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('Sign out revokes the token', async () => {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(server.store.agentIdByToken.size).toBe(0));
});

test('changes the password', async () => {
  await submitPasswords();

  await screen.findByText('Password changed.');
  expect(server.store.agents[0].password).toBe(NEW_PASSWORD);
});

test('a wrong current password is a field error', async () => {
  await submitPasswords({ current: 'incorrect-password' });

  expect(await screen.findByText(/not your current password/)).toBeOnTheScreen();
});

test('a retry after a lost response says that the password may have changed', async () => {
  server.dropResponses('POST /auth/password', { count: 1 });
  await submitPasswords();
  await screen.findByText(/^This needs a connection/);

  await pressButton('Save password');

  expect(await screen.findByText(/earlier try may have changed it/)).toBeOnTheScreen();
});

test('a mistyped repetition is not sent', async () => {
  await submitPasswords({ repeated: 'three plain word' });

  await screen.findByText(/do not match/);
  expect(server.getRequests('POST /auth/password')).toHaveLength(0);
});

test('offline, a password change keeps what was entered', async () => {
  await app.setOnline(false);

  await submitPasswords();

  await screen.findByText(/^This needs a connection/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a confirmed deletion request shows its status and cannot be repeated', async () => {
  await pressButton(/Request data deletion/);
  await pressButton('Request data deletion');
  await pressButton('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull();
});

test('offline, a deletion request says that it needs a connection', async () => {
  await pressButton(/Request data deletion/);
  await pressButton('Request data deletion');
  await app.setOnline(false);

  await pressButton('Send request');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('a deletion request whose response was lost closes its confirmation', async () => {
  server.dropResponses('POST /deletion-requests', { count: 1 });
  await pressButton(/Request data deletion/);
  await pressButton('Request data deletion');

  await pressButton('Send request');

  await screen.findByText('Request sent');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull());
});
