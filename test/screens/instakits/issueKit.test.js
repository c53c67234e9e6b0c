import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { ROUTES } from '../../../navigation/routes';
import { findButton, pressButton, renderApp, startFakeServer } from '../../support';

const ISSUE_ROUTE = 'POST /instakits/{id}/issue';
const KIT_NUMBER = 'IK-2041-0187';
const SUCCESS_TITLE = 'Account is active';

let server;
let app;
let account;
let kit;

beforeEach(async () => {
  server = await startFakeServer();
  account = server.createAccount({ status: 'kyc_verified' });
  kit = server.createKit({ kitNumber: KIT_NUMBER });
});

const findKitField = () => screen.findByLabelText(/enter the kit number/i);

async function openIssueKit({ camera, accountId = account.id } = {}) {
  app = await renderApp({ server, camera });
  await app.waitForSnapshot();
  await app.navigate(ROUTES.issueKit, { accountId });
}

async function enterKitNumber(kitNumber = KIT_NUMBER) {
  await app.user.paste(await findKitField(), kitNumber);
  await pressButton(/^Issue kit/);
}

async function issueKit() {
  await enterKitNumber();
  await pressButton('Confirm and issue');
}

describe('choosing a kit', () => {
  test("the list has only the agent's available kits", async () => {
    server.createKit({ status: 'void' });
    server.createKit({ agent: server.createAgent() });
    await openIssueKit();

    expect(await screen.findAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText('1 available')).toBeOnTheScreen();
  });

  test('a chosen kit fills the field and the button', async () => {
    await openIssueKit();

    await app.user.press(await screen.findByRole('radio'));

    expect(await findKitField()).toHaveDisplayValue(KIT_NUMBER);
    expect(await findButton(`Issue kit ${KIT_NUMBER}`)).toBeOnTheScreen();
  });

  test('a typed number matches without case, spaces or hyphens', async () => {
    await openIssueKit();

    await enterKitNumber('ik 2041 0187');

    expect(await findButton('Confirm and issue')).toBeOnTheScreen();
  });

  test('a scan closes the camera and asks for confirmation', async () => {
    await openIssueKit();
    await pressButton('Scan the barcode');

    await app.camera.scanBarcode(KIT_NUMBER);

    expect(await findButton('Confirm and issue')).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode-view', { includeHiddenElements: true })).toBeNull();
  });

  test('a denied camera leaves typing and offers Open settings', async () => {
    await openIssueKit({ camera: { permission: 'denied' } });

    expect(await findButton('Open settings')).toBeOnTheScreen();
    expect(await findKitField()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan the barcode' })).toBeNull();
  });

  test('Show more kits extends a long list', async () => {
    Array.from({ length: 7 }, () => server.createKit());
    await openIssueKit();

    await pressButton('Show more kits');

    expect(screen.getAllByRole('radio')).toHaveLength(8);
  });

  test('an agent without kits is told what to do', async () => {
    server.store.update('instakits', kit.id, { status: 'void' });
    await openIssueKit();

    expect(await screen.findByText(/Ask your branch/)).toBeOnTheScreen();
  });

  test('a failed load does not look like an empty list', async () => {
    server.failRequests('GET /instakits');
    await openIssueKit();

    expect(await screen.findByText("Couldn't load your kits")).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  test.each([
    ['issued', 'Kit already issued'],
    ['void', 'This kit is void. Choose another kit.'],
  ])('a kit that is %s has its own message', async (status, expectedMessage) => {
    server.store.update('instakits', kit.id, { status });
    await openIssueKit();

    await enterKitNumber();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['', /Scan, enter or choose a kit/],
    ['https://example.com', /Enter the letters and digits printed/],
    ['IK-9999', /This is not one of your kits/],
  ])('the number "%s" has its own message', async (kitNumber, expectedMessage) => {
    await openIssueKit();

    await enterKitNumber(kitNumber);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['pending_kyc', /KYC is not verified yet/],
    ['active', /This account already has a kit/],
  ])('an account in %s has its own message', async (status, expectedMessage) => {
    await openIssueKit({ accountId: server.createAccount({ status }).id });

    await enterKitNumber();

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('a kit that is issued elsewhere during the confirmation is refused', async () => {
    await openIssueKit();
    await enterKitNumber();
    await findButton('Confirm and issue');
    server.store.update('instakits', kit.id, { status: 'issued' });

    await pressButton('Confirm and issue');

    expect(await screen.findByText('Kit already issued')).toBeOnTheScreen();
  });

  test('offline, a connection is asked for and the number is kept', async () => {
    await openIssueKit();
    await app.setOnline(false);

    await enterKitNumber();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(await findKitField()).toHaveDisplayValue(KIT_NUMBER);
  });
});

describe('issuing', () => {
  test('Cancel issues nothing', async () => {
    await openIssueKit();
    await enterKitNumber();

    await pressButton('Cancel');

    expect(screen.queryByText('Issue this kit?')).toBeNull();
    expect(server.getRequests(ISSUE_ROUTE)).toEqual([]);
  });

  test('a success is shown', async () => {
    await openIssueKit();

    await issueKit();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('a success gives haptic feedback', async () => {
    const notify = jest.spyOn(Haptics, 'notificationAsync');
    await openIssueKit();

    await issueKit();

    await waitFor(() => expect(notify).toHaveBeenCalledWith('success'));
  });

  test('Account detail follows without a press', async () => {
    await openIssueKit();

    await issueKit();

    expect(await screen.findByText('Kit issued')).toBeOnTheScreen();
    expect(screen.getByText(KIT_NUMBER)).toBeOnTheScreen();
  });

  test('no KYC or kit screen stays behind Account detail', async () => {
    app = await renderApp({ server });
    await app.navigate(ROUTES.accountDetail, { accountId: server.createAccount().id });
    await pressButton('Run KYC');
    await pressButton('Verify');
    await issueKit();
    await screen.findByText('Kit issued');

    await pressButton('Go back');

    expect(await screen.findByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  /** The phone cannot learn the outcome until the returned function is called. */
  async function loseResponse() {
    await openIssueKit();
    await enterKitNumber();
    const releaseAccountReads = server.holdRequests('GET /accounts/{id}');
    server.holdRequests('GET /offline-snapshot');
    server.dropResponses(ISSUE_ROUTE, { count: 1 });
    await pressButton('Confirm and issue');
    await screen.findByText('Keep the kit for now');
    return releaseAccountReads;
  }

  test('Try again shows success', async () => {
    await loseResponse();

    await pressButton('Try again');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('entering the kit again shows success', async () => {
    await loseResponse();
    await pressButton('Cancel');

    await enterKitNumber();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('a live update shows success without a retry', async () => {
    const releaseAccountReads = await loseResponse();

    releaseAccountReads();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(server.getRequests(ISSUE_ROUTE)).toHaveLength(1);
  });
});
