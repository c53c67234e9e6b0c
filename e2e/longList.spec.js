import { randomUUID } from 'node:crypto';
import { createSteps } from './support/steps.js';
import { expect, test } from './support/index.js';
import { scrollToLead } from './support/leadList.js';
import { recordRequests } from './support/requests.js';

const LEAD_COUNT = 300;
const DEEP_LEAD_NAME = 'Kavya Nair';
const DEEP_LEAD_INDEX = 180;
const MAX_MOUNTED_ROW_COUNT = 45;
const ROW_HEIGHT = 90;
// Less than the space between two rows, so that the edge of the list's window stops there once.
const SCROLL_STEP = 10;

test.beforeEach(async ({ agent, factories }) => {
  for (let index = 0; index < LEAD_COUNT; index += 1) {
    await factories.createLead(agent, {
      ...(index === DEEP_LEAD_INDEX && { fullName: DEEP_LEAD_NAME }),
      createdAt: new Date(Date.now() - (index + 1) * 60_000),
    });
  }
});

/** Scrolls to the deep lead. `addLead` adds one at the top, as another phone would. */
async function openDeepList({ api, openApp, page, server }) {
  await openApp();
  const { getText, openTab } = createSteps(page);
  const { takeRequests } = recordRequests(page, server.url);
  await openTab('Leads');
  const row = await scrollToLead(page, DEEP_LEAD_NAME);
  await takeRequests();

  async function addLead() {
    await api.post('/leads', { id: randomUUID(), fullName: 'Rohit Das', mobile: '9845014821' });
    await expect(getText(`${LEAD_COUNT + 1} leads`)).toBeVisible();
    return takeRequests();
  }
  return { row, addLead };
}

test('a live update reloads 225 rows in 3 requests', async ({ api, openApp, page, server }) => {
  const { addLead } = await openDeepList({ api, openApp, page, server });

  const requests = await addLead();

  expect(requests.filter((request) => request.url().includes('/leads?'))).toHaveLength(3);
});

test('a lead added above does not move the rows in view', async ({
  api,
  openApp,
  page,
  server,
}) => {
  const { row, addLead } = await openDeepList({ api, openApp, page, server });
  const { y } = await row.boundingBox();

  await addLead();

  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
});

test('the mounted rows stay bounded at every scroll offset', async ({ openApp, page }) => {
  const phone = await openApp();
  await phone.waitForSnapshot();
  // Offline, the list holds every stored lead at once.
  await phone.setOnline(false);
  await createSteps(page).openTab('Leads');

  for (let offset = 0; offset <= ROW_HEIGHT; offset += SCROLL_STEP) {
    await page.getByTestId('lead-list').evaluate((list, top) => (list.scrollTop = top), offset);
    await page.waitForTimeout(700);
    expect(await page.getByTestId('lead-row').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  }
});
