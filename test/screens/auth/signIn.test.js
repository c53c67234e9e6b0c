import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp, startFakeServer } from '../../support';

async function signIn(app, { email, password }) {
  await app.user.paste(screen.getByLabelText('E-mail'), email);
  await app.user.paste(screen.getByLabelText('Password'), password);
  await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
}

let server;
beforeEach(async () => {
  server = await startFakeServer();
});

test('valid credentials lead to the dashboard', async () => {
  const app = await renderApp({ server, agent: null });

  await signIn(app, server.agent);

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});

test('a wrong password shows "Invalid credentials"', async () => {
  const app = await renderApp({ server, agent: null });

  await signIn(app, { ...server.agent, password: 'incorrect-password' });

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

test('without a connection, Retry signs in once it returns', async () => {
  const app = await renderApp({ server, agent: null });
  await app.setOnline(false);
  await signIn(app, server.agent);
  await screen.findByText('No connection');

  await app.setOnline(true);
  await app.user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});

test('the agent stays signed in after a restart', async () => {
  const app = await renderApp({ server, agent: null });
  await signIn(app, server.agent);
  await screen.findByText('Hi, Asha');

  await app.restart();

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});

test('a revoked token returns to sign-in with the e-mail filled in', async () => {
  await renderApp({ server });
  await screen.findByText('Add your first lead');

  server.revokeTokens();

  expect(await screen.findByDisplayValue(server.agent.email)).toBeOnTheScreen();
});

test('a one-time password has to be replaced before the app opens', async () => {
  const agent = server.createAgent({ mustChangePassword: true });
  const app = await renderApp({ server, agent });

  await app.user.paste(screen.getByLabelText('One-time password'), agent.password);
  await app.user.paste(screen.getByLabelText('New password'), 'three plain words');
  await app.user.paste(screen.getByLabelText('Repeat the new password'), 'three plain words');
  await app.user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByText('Add your first lead')).toBeOnTheScreen();
});

test('full storage is named as the reason that sign-in failed', async () => {
  const device = createTestDevice();
  const app = await renderApp({ server, agent: null, device });
  device.setStorageFull(true);

  await signIn(app, server.agent);

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
});
