import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { ROUTES } from '../../../navigation/routes';
import { goOffline, pressButton, pressControl, renderApp, startFakeServer } from '../../support';
import { openLeadDetail } from './support';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

function createConvertedLead() {
  const lead = server.createLead();
  server.createAccount({ leadId: lead.id });
  return lead;
}

test.each([
  ['Call', 'tel:+919000012345'],
  ['WhatsApp', 'whatsapp://send?phone=919000012345'],
])("%s opens the phone's own app", async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openLeadDetail(server, server.createLead({ mobile: '9000012345' }));

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a call that does not start is an error except on iOS, where the agent cancelled', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  await openLeadDetail(server, server.createLead());

  await pressButton('Call');

  const expectedToastCount = Platform.select({ ios: 0, android: 1 });
  expect(screen.queryAllByText('This phone cannot make calls.')).toHaveLength(expectedToastCount);
});

test("a colleague's lead names its owner and has no write actions", async () => {
  const lead = server.createLead();
  server.createFollowUp({ target: lead });
  const supervisor = server.createAgent({ name: 'Rohan Desai', role: 'supervisor' });

  await openLeadDetail(server, lead, { agent: supervisor });

  await screen.findByText('Call about the documents');
  expect(screen.getByText(/This is Asha Nair's customer/)).toBeVisible();
  const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Go back', 'Call', 'WhatsApp']);
});

test('a lead that is gone says so', async () => {
  const lead = server.createLead();
  server.store.remove('leads', lead.id);
  const app = await renderApp({ server });

  await app.navigate(ROUTES.leadDetail, { leadId: lead.id });

  expect(await screen.findByText("Couldn't find this lead")).toBeVisible();
});

describe('Change status', () => {
  async function chooseStatus(lead, label) {
    const app = await openLeadDetail(server, lead);
    await pressButton('Change status');
    await pressControl('radio', label);
    return app;
  }

  test('adds the status and its note to the top of the history', async () => {
    const app = await chooseStatus(server.createLead(), 'Interested');

    await app.user.paste(screen.getByLabelText('Note'), 'Wants a salary account');
    await pressButton('Save status');

    await waitFor(() =>
      expect(screen.getAllByTestId('status-event')[0]).toHaveTextContent(
        /^InterestedWants a salary account/,
      ),
    );
  });

  test('needs a reason for Lost', async () => {
    await chooseStatus(server.createLead(), 'Lost');

    await pressButton('Save status');

    expect(await screen.findByText('Write a reason, or choose one.')).toBeOnTheScreen();
  });

  test('reopens a lost lead to Contacted with the chosen reason', async () => {
    await chooseStatus(server.createLead({ status: 'lost' }), 'They called back');

    await pressButton('Reopen lead');

    await waitFor(() =>
      expect(server.store.statusEvents.at(-1)).toMatchObject({
        to: 'contacted',
        note: 'They called back',
      }),
    );
  });

  test('starts from the note of a refused change', async () => {
    const app = await chooseStatus(server.createLead(), 'Contacted');
    await app.user.paste(screen.getByLabelText('Note'), 'Met at the market');
    await goOffline(app);
    await pressButton('Save on this phone');
    await screen.findByText('Not sent yet');
    server.failRequests('POST /leads/{id}/status-events', { code: 'status_transition_invalid' });
    await app.setOnline(true);
    await screen.findByText('Needs attention');

    await pressButton('Change status');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Met at the market');
  });
});

describe('Delete', () => {
  async function openDeleteSheet(lead) {
    const app = await openLeadDetail(server, lead);
    await pressButton('More actions');
    await pressButton(/Delete$/);
    return app;
  }

  test('says that the draft goes with the lead', async () => {
    const lead = server.createLead();
    server.createDraft({ leadId: lead.id });

    await openDeleteSheet(lead);

    expect(screen.getByText(/status history, follow-ups and account draft/)).toBeOnTheScreen();
  });

  test('removes the lead and leaves its screen', async () => {
    await openDeleteSheet(server.createLead());

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Status history')).toBeNull());
    expect(server.store.leads).toEqual([]);
  });

  test('is blocked with the reason once the lead is converted', async () => {
    await openDeleteSheet(createConvertedLead());

    expect(screen.getByText(/It has been converted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('needs a connection', async () => {
    const app = await openDeleteSheet(server.createLead());
    await goOffline(app);

    await pressButton('Delete');

    expect(await screen.findAllByText(/This needs a connection/)).not.toEqual([]);
    expect(server.getRequests('DELETE /leads/{id}')).toEqual([]);
  });
});

describe('Convert to account', () => {
  test('opens one wizard on a double tap', async () => {
    await openLeadDetail(server, server.createLead());
    const button = screen.getByRole('button', { name: 'Convert to account' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    const stepTitles = await screen.findAllByText(/Step 1 of 5/, { includeHiddenElements: true });
    expect(stepTitles).toHaveLength(1);
  });

  test('resumes the draft at its step', async () => {
    const lead = server.createLead();
    server.createDraft({ leadId: lead.id, currentStep: 3 });
    await openLeadDetail(server, lead);

    await pressButton('Convert to account');

    expect(await screen.findByText(/Step 3 of 5/)).toBeVisible();
  });

  test('reopens a lost lead before the wizard', async () => {
    const lead = server.createLead({ status: 'lost' });
    await openLeadDetail(server, lead);

    await pressButton('Convert to account');
    await pressControl('radio', 'Interested again');
    await pressButton('Reopen and convert');

    await screen.findByText(/Step 1 of 5/);
    expect(lead.status).toBe('contacted');
  });

  test('is replaced by View account once the lead is converted', async () => {
    await openLeadDetail(server, createConvertedLead());

    await pressButton('View account');

    expect(await screen.findByRole('button', { name: 'Run KYC' })).toBeVisible();
  });
});
