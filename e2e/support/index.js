/**
 * Fixtures for tests that drive the browser preview against the real server and PostgreSQL.
 *
 *   test('opens a lead', async ({ agent, factories, openApp, page }) => {
 *     await factories.createLead(agent, { fullName: 'Kavya' });   // see server/dev/factories
 *     const phone = await openApp();                              // signs in; see phone.js
 *     await page.getByRole('tab', { name: 'Leads' }).click();
 *   });
 *
 * - `agent`: this test's own agent, in a branch of their own, with `agent.kits`.
 * - `api`: a client of the API, signed in as `agent`: `await api.get('/leads')`.
 * - `openApp({ agent })`: opens the app in `page`. With `agent: null` it stays at Sign-in.
 * - `openSecondApp({ agent })`: the same on another phone, whose page is `phone.page`.
 * - `server`: see server/test/support/test-server.js. The tests of one worker share it.
 */
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/test-server.js';
import { startPhone } from './phone.js';

export { expect };

const KIT_COUNT = 3;

/** Provides a function that opens the app in a page from `getPage`, then checks for its errors. */
async function provideAppOpener({ server, agent: defaultAgent }, getPage, use) {
  const phones = [];
  await use(async ({ agent = defaultAgent } = {}) => {
    const phone = await startPhone(await getPage(), server.url);
    phones.push(phone);
    if (agent) await phone.signIn(agent);
    return phone;
  });
  for (const { page } of phones) await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
}

export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  factories: ({ server }, use) => use(server.factories),

  async agent({ factories }, use) {
    const agent = await factories.createAgent();
    const kits = await Promise.all(
      Array.from({ length: KIT_COUNT }, () => factories.createKit(agent)),
    );
    await use({ ...agent, kits });
  },

  api: ({ server, agent }, use) => use(server.createClient(agent)),

  openApp: ({ server, agent, page }, use) => provideAppOpener({ server, agent }, () => page, use),

  async openSecondApp({ server, agent, browser }, use) {
    const context = await browser.newContext();
    await provideAppOpener({ server, agent }, () => context.newPage(), use);
    await context.close();
  },
});
