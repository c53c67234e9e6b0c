import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';
import { recordRequests } from './support/requests.js';

const LEAD = 'Kavya Nair';
const DRAFT = 'Meera Iyer';
const NEW_ACCOUNT = 'Rohit Das';
const VERIFIED_ACCOUNT = 'Imran Khan';
const FAILED_ACCOUNT = 'Tara Bose';

// Each path is a tab, then buttons by the start of their name. The last one opens the screen.
const SCREEN_PATHS = {
  Leads: ['Leads'],
  Accounts: ['Accounts'],
  Pending: ['Pending'],
  Profile: ['Profile'],
  'a lead': ['Leads', LEAD],
  'the lead form': ['Leads', 'Add lead'],
  'the wizard for a lead': ['Leads', LEAD, 'Convert to account'],
  'an account': ['Accounts', NEW_ACCOUNT],
  'a draft': ['Pending', DRAFT],
  'the wizard for a draft': ['Pending', DRAFT, 'Continue draft'],
  KYC: ['Pending', `Run KYC: ${NEW_ACCOUNT}`],
  'Edit details': ['Pending', `Fix: ${FAILED_ACCOUNT}`],
  'Issue Instakit': ['Pending', `Issue kit: ${VERIFIED_ACCOUNT}`],
  'Unsent changes': ['Profile', 'Unsent changes'],
  'Change password': ['Profile', 'Change password'],
  'Data deletion': ['Profile', 'Request data deletion'],
};

async function createRecords(factories, agent) {
  const createAccount = (fullName, status) =>
    factories.createAccount(agent, { customer: { fullName }, status });
  await factories.createLead(agent, { fullName: LEAD });
  await createAccount(NEW_ACCOUNT, 'pending_kyc');
  await createAccount(VERIFIED_ACCOUNT, 'kyc_verified');
  await createAccount(FAILED_ACCOUNT, 'kyc_failed');
  const draft = await factories.createDraft(agent, { customer: { fullName: DRAFT } });
  await factories.createFollowUp(agent, { draftId: draft.id });
}

/** Resolves with the result of `findChainedRequests` for the last action of `path`. */
async function openScreen({ page, server }, [tabName, ...buttonNames]) {
  const { getRow, openTab } = createSteps(page);
  const actions = [
    () => openTab(tabName),
    ...buttonNames.map((name) => () => getRow(name).click()),
  ];
  for (const action of actions.slice(0, -1)) await action();
  return recordRequests(page, server.url).findChainedRequests(actions.at(-1));
}

for (const [screenName, path] of Object.entries(SCREEN_PATHS)) {
  test(`opening ${screenName} makes no request that waits for another`, async ({
    agent,
    factories,
    openApp,
    page,
    server,
  }) => {
    await createRecords(factories, agent);
    await (await openApp()).waitForSnapshot();

    const { chained } = await openScreen({ page, server }, path);

    expect(chained).toEqual([]);
  });
}

test('an autosave makes one request', async ({ agent, factories, openApp, page, server }) => {
  const { getButton, getText, openTab } = createSteps(page);
  const { takeRequests } = recordRequests(page, server.url);
  await factories.createDraft(agent, { customer: { fullName: DRAFT }, currentStep: 2 });
  await openApp();
  await openTab('Accounts');
  await openTab('Drafts');
  await getButton(`Continue: ${DRAFT}`).click();
  await takeRequests();

  await page.getByRole('textbox', { name: 'Address' }).fill('4 Lake View, Pune');
  await expect(getText('Saved')).toBeVisible();

  expect((await takeRequests()).map((request) => request.method())).toEqual(['PUT']);
});

for (const screenName of ['a lead', 'an account']) {
  test(`${screenName} that is not on the phone is requested together with its follow-ups`, async ({
    agent,
    factories,
    openApp,
    page,
    server,
  }) => {
    await (await openApp()).waitForSnapshot();
    await createRecords(factories, agent);

    const requests = await openScreen({ page, server }, SCREEN_PATHS[screenName]);

    expect(requests).toEqual({
      parallel: expect.arrayContaining([expect.stringContaining('/follow-ups')]),
      chained: [],
    });
  });
}
