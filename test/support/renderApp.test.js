import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, startFakeServer } from '.';

test('a restarted app resumes the stored session', async () => {
  const server = await startFakeServer();
  const app = await renderApp({ server });
  await waitFor(() => expect(server.getRequests('GET /events')).toHaveLength(1));

  await app.restart();

  await waitFor(() => expect(server.getRequests('GET /events')).toHaveLength(2));
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
