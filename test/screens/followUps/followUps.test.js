import { screen, waitFor } from '@testing-library/react-native';

import { goOffline, pressButton, pressControl, startFakeServer } from '../../support';
import { openLeadDetail } from '../leads/support';

const PICKED_TIME = new Date('2090-03-05T15:30:00+05:30');

let server;
let lead;

beforeEach(async () => {
  server = await startFakeServer();
  lead = server.createLead();
});

async function openAddSheet() {
  const app = await openLeadDetail(server, lead);
  await pressButton('Add follow-up');
  return app;
}

async function openOutcomeSheet() {
  server.createFollowUp({ target: lead, note: 'Collect PAN card' });
  const app = await openLeadDetail(server, lead);
  await pressButton('Done: Collect PAN card');
  return app;
}

test('a new follow-up is due tomorrow morning by default', async () => {
  await openAddSheet();

  await pressButton('Save follow-up');

  await screen.findByText('Reschedule');
  expect(screen.getByText('Tomorrow, 10:00 am')).toBeVisible();
});

test('rescheduling saves the time from the picker', async () => {
  const followUp = server.createFollowUp({ target: lead });
  const app = await openLeadDetail(server, lead);
  await pressButton(/Reschedule/);

  await pressButton(/^Date and time/);
  await app.pickDateTime(PICKED_TIME);
  await pressButton('Save follow-up');

  await waitFor(() => expect(followUp.dueAt).toBe(PICKED_TIME.toISOString()));
});

test('Keep editing returns to the sheet with what was typed', async () => {
  const app = await openAddSheet();
  await app.user.paste(screen.getByLabelText('Note'), 'Visit the shop');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Visit the shop');
});

test('a follow-up saved offline is marked as not sent', async () => {
  const app = await openAddSheet();
  await goOffline(app);

  await pressButton('Save on this phone');

  expect(await screen.findByText('Not sent yet')).toBeVisible();
});

test('a failed load of the follow-ups does not look like having none', async () => {
  server.failRequests('GET /follow-ups');

  await openLeadDetail(server, lead);

  expect(await screen.findByText("Couldn't load the follow-ups.")).toBeVisible();
});

describe('marking a follow-up done', () => {
  test('needs an outcome', async () => {
    await openOutcomeSheet();

    await pressButton('Mark done');

    expect(await screen.findByText('Write what happened, or choose an outcome.')).toBeOnTheScreen();
  });

  test('shows it with its outcome', async () => {
    await openOutcomeSheet();

    await pressControl('radio', 'No answer');
    await pressButton('Mark done');

    await screen.findByText(/^Done · Today/);
    expect(screen.getByText('No answer')).toBeVisible();
  });

  test('replaces the previous chip and keeps the typed text', async () => {
    const app = await openOutcomeSheet();
    await app.user.paste(screen.getByLabelText('Outcome'), 'Will come on Friday');

    await pressControl('radio', 'Visited');
    await pressControl('radio', 'Spoke to them');

    expect(screen.getByLabelText('Outcome')).toHaveDisplayValue(
      'Spoke to them. Will come on Friday',
    );
  });

  test('can add the next one', async () => {
    const app = await openOutcomeSheet();

    await pressControl('radio', 'No answer');
    await pressControl('checkbox', 'Add another follow-up');
    await app.user.paste(screen.getByLabelText('Note'), 'Try again');
    await pressButton('Mark done');

    expect(await screen.findByRole('button', { name: 'Done: Try again' })).toBeVisible();
  });

  test('starts from the outcome that the server refused', async () => {
    const app = await openOutcomeSheet();
    await app.user.paste(screen.getByLabelText('Outcome'), 'Collected the card');
    await goOffline(app);
    await pressButton('Save on this phone');
    await screen.findByText('Not sent yet');
    server.failRequests('PATCH /follow-ups/{id}', { code: 'version_conflict' });
    await app.setOnline(true);
    await screen.findByText('Needs attention');

    await pressButton('Done: Collect PAN card');

    expect(screen.getByLabelText('Outcome')).toHaveDisplayValue('Collected the card');
  });
});
