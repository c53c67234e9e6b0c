import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../navigation/routes';
import { startFakeServer } from '../../support';
import {
  enterText,
  findStep,
  getInput,
  openWizard,
  pressButton,
  pressControl,
  renderDraft,
  renderWizard,
  waitForServerDraft,
} from './support';

const waitForExit = () => waitFor(() => expect(screen.queryByText(/^Step \d of 5/)).toBeNull());

/** Dispatches what Android's back button and the iOS swipe do. */
function goBackWithSystem() {
  const [wizardScreen] = screen.UNSAFE_root.findAll(
    ({ props }) => props.navigation && props.route?.name === ROUTES.wizard,
  );
  wizardScreen.props.navigation.goBack();
}

test('a conversion closed with nothing entered leaves no draft', async () => {
  const server = await startFakeServer();
  const app = await renderWizard(server, { leadId: server.createLead().id });

  await pressButton('Close');
  await waitForExit();

  expect([...app.device.storage.keyValueStore.keys()]).toEqual([]);
  expect(server.store.drafts).toEqual([]);
});

test('"Saved" shows only once the typed text is stored', async () => {
  const { server } = await renderDraft({ currentStep: 4 });

  enterText('Occupation', 'Tailor');

  expect(screen.queryByText('Saved')).toBeNull();
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  await waitForServerDraft(server, { occupation: 'Tailor' });
});

test('a step change does not wait for the server', async () => {
  const { server } = await renderDraft({ currentStep: 2 });
  server.holdRequests('PUT /drafts/{id}');

  await pressButton('Next');

  expect(screen.getByRole('heading', { name: 'Product Interest' })).toBeOnTheScreen();
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('step 2, finished offline, survives a kill', async () => {
  const { app, draft } = await renderDraft({ currentStep: 2, customer: { address: '' } });
  await app.setOnline(false);
  enterText('Address', '4 Lake View, Pune');
  await pressButton('Next');
  await screen.findByText('Saved');

  await app.restart();
  await openWizard(app, { draftId: draft.id });

  await findStep('Product Interest');
  await pressButton('Back');
  expect(getInput('Address')).toHaveDisplayValue('4 Lake View, Pune');
});

test('backgrounding stores a half-typed value at once', async () => {
  const { app, draft } = await renderDraft({ currentStep: 2 });
  enterText('Date of birth', '14/0');

  await app.setActive(false);
  await app.restart();
  await openWizard(app, { draftId: draft.id });

  expect(getInput('Date of birth')).toHaveDisplayValue('14/0');
});

test('text typed before a 401 is sent after the next sign-in', async () => {
  const { server } = await renderDraft({ currentStep: 4 });
  server.revokeTokens();
  enterText('Occupation', 'Tailor');
  await screen.findByLabelText('Password');

  enterText('Password', server.agent.password);
  await pressButton('Sign in');

  await waitForServerDraft(server, { occupation: 'Tailor' });
});

test("the system's back action goes one step", async () => {
  await renderDraft({ currentStep: 3 });

  goBackWithSystem();

  expect(await findStep('Lead Details')).toBeOnTheScreen();
});

test("the system's back action at step 1 saves and leaves", async () => {
  const server = await startFakeServer();
  await renderWizard(server);
  await pressControl('radio', 'Savings');

  goBackWithSystem();

  await waitForExit();
  await waitForServerDraft(server, { accountType: 'savings' });
});

test('Close saves and leaves from a later step', async () => {
  const { server } = await renderDraft({ currentStep: 4 });
  enterText('Occupation', 'Tailor');

  await pressButton('Close');

  await waitForExit();
  await waitForServerDraft(server, { occupation: 'Tailor', currentStep: 4 });
});

test('Discard draft deletes it after a confirmation', async () => {
  const { server } = await renderDraft({ currentStep: 4 });
  enterText('Occupation', 'Tailor');

  await pressButton('Discard draft');
  await screen.findByText('Discard this draft?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard draft' }).at(-1));

  await waitForExit();
  await waitFor(() => expect(server.store.drafts).toEqual([]));
});

describe('with full storage', () => {
  async function renderFailedSave() {
    const rendered = await renderDraft({ currentStep: 4 });
    rendered.app.device.setStorageFull(true);
    enterText('Occupation', 'Tailor');
    await screen.findByText('Not saved');
    return rendered;
  }

  test('Retry saves once there is space', async () => {
    const { app, server } = await renderFailedSave();

    app.device.setStorageFull(false);
    await pressButton('Retry');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    await waitForServerDraft(server, { occupation: 'Tailor' });
  });

  test('Close asks first, and Keep editing keeps the text', async () => {
    await renderFailedSave();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getInput('Occupation')).toHaveDisplayValue('Tailor');
  });

  test('the agent can leave without saving', async () => {
    await renderFailedSave();

    await pressButton('Close');
    await pressButton('Leave without saving');

    await waitForExit();
  });
});

test('a conflict with another phone reopens the wizard on the chosen values', async () => {
  const { server, draft } = await renderDraft({ currentStep: 4 });
  server.store.update('drafts', draft.id, { occupation: 'Pilot' });
  enterText('Occupation', 'Tailor');

  await pressButton('Choose what to keep');
  await pressControl('radio', /Pilot/);
  await pressButton('Keep these details');

  await screen.findByDisplayValue('Pilot');
  enterText('Initial deposit', '700');
  await waitForServerDraft(server, { occupation: 'Pilot', initialDeposit: '700' });
});

test('a draft whose lead was deleted can be kept as a new draft', async () => {
  const server = await startFakeServer();
  const lead = server.createLead();
  await renderWizard(server, { leadId: lead.id });
  server.store.remove('leads', lead.id);
  await pressControl('radio', 'Savings');

  await pressButton('Keep as a new draft');

  await waitForServerDraft(server, { leadId: null, customer: { fullName: lead.fullName } });
  expect(await screen.findByRole('radio', { name: 'Savings' })).toBeChecked();
});
