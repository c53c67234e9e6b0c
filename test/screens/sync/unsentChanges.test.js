import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { goOffline, pressButton, pressControl, renderApp, startFakeServer } from '../../support';

let server;
let app;

async function startOffline() {
  app = await renderApp({ server });
  await goOffline(app);
}

/** Without `lead`, adds one. */
async function saveLeadOnPhone(textsByLabel, lead) {
  await app.navigate(ROUTES.leadForm, { leadId: lead?.id });
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('Save on this phone');
  await screen.findByText(/^Saved on this phone/);
}

async function reconnectAtUnsentChanges() {
  await app.navigate(ROUTES.unsentChanges);
  await app.setOnline(true);
}

beforeEach(async () => {
  server = await startFakeServer();
});

describe('with a lead added offline', () => {
  beforeEach(async () => {
    await startOffline();
    await saveLeadOnPhone({ 'Full name': 'Kavya', Mobile: '9000012345' });
  });

  test('it is listed as not sent yet', async () => {
    await app.navigate(ROUTES.unsentChanges);

    expect(await screen.findByText(/^New lead · Today/)).toBeOnTheScreen();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('the list empties once the connection returns', async () => {
    await reconnectAtUnsentChanges();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('signing out warns about it', async () => {
    await app.navigate(ROUTES.tabs, { screen: ROUTES.profile });

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
  });

  test('Discard names the changes that depend on it', async () => {
    await pressButton('Change status');
    await pressControl('radio', 'Interested');
    await pressButton('Save on this phone');
    await waitFor(() => expect(screen.queryByRole('radio', { name: 'Interested' })).toBeNull());
    await app.navigate(ROUTES.unsentChanges);
    await screen.findByText(/^Status: Interested/);

    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]);

    expect(await screen.findByText(/discarded too: Status: Interested/)).toBeOnTheScreen();
  });

  test('a confirmed Discard removes it', async () => {
    await app.navigate(ROUTES.unsentChanges);

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  describe('that the server refuses once', () => {
    beforeEach(async () => {
      const fieldErrors = { mobile: 'mobile_invalid' };
      server.failRequests('POST /leads', { code: 'validation_failed', fieldErrors, count: 1 });
      await reconnectAtUnsentChanges();
    });

    test('the reason names the field', async () => {
      expect(await screen.findByText(/^Mobile: Enter an Indian mobile number/)).toBeOnTheScreen();
    });

    test('Retry sends it again', async () => {
      await pressButton('Retry');

      await waitFor(() => expect(server.store.leads).toMatchObject([{ fullName: 'Kavya' }]));
    });

    test('Fix opens the form, whose save replaces the refused change', async () => {
      await pressButton('Fix');
      fireEvent.changeText(await screen.findByLabelText('Mobile'), '9000054321');
      await pressButton('Save lead');

      await waitFor(() => expect(server.store.leads).toMatchObject([{ mobile: '9000054321' }]));
    });
  });
});

test('a conflict keeps the value that the agent chooses for each field', async () => {
  const lead = server.createLead();
  await startOffline();
  await saveLeadOnPhone({ 'Full name': 'Meera S. Joshi' }, lead);
  server.store.update('leads', lead.id, { priority: 'high' });
  await reconnectAtUnsentChanges();

  await pressButton('Choose what to keep');
  await pressControl('radio', 'High');
  await pressButton('Keep these details');

  await waitFor(() =>
    expect(server.store.leads).toMatchObject([{ fullName: 'Meera S. Joshi', priority: 'high' }]),
  );
});
