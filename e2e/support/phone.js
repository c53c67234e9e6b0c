import { expect } from '@playwright/test';

// The status bar and home indicator of a 390 x 844 phone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
// Chromium logs each failed request, and tests provoke those on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;
// Chromium counts a page that Playwright serves as public, and the API server is local.
const LOCAL_NETWORK_PERMISSION = 'local-network-access';

function readStoredSnapshot(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('files');
    const request = (await cache.keys()).find(({ url }) => url.endsWith('snapshot'));
    return request ? (await cache.match(request)).text() : null;
  });
}

/** Opens the app in `page`, at Sign-in, and returns the controls of that phone. */
export async function startPhone(page, apiUrl) {
  const context = page.context();
  const previewUrl = new URL(process.env.PREVIEW_URL);
  const errors = [];
  let isOffline = false;

  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() !== 'error' || FAILED_REQUEST_PATTERN.test(message.text())) return;
    errors.push(message.text());
  });
  // The app's own files come through Playwright, so that it starts offline as an installed one does.
  await context.route(`${previewUrl.origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  await context.route(`${apiUrl}/**`, (route) =>
    isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );
  // Metro would reload the page whenever a source file changes.
  await context.routeWebSocket(`ws://${previewUrl.host}/**`, () => {});

  await context.grantPermissions(['camera', LOCAL_NETWORK_PERMISSION]);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(`${previewUrl.origin}/?${new URLSearchParams({ apiUrl })}`);

  return {
    page,
    /** Uncaught errors and console errors. Any that remain fail the test. */
    errors,

    async signIn({ email, password }) {
      await page.getByLabel('E-mail', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in' }).click();
      await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden();
    },

    /** Waits until the offline copy is on the phone, and resolves with its stored text. */
    async waitForSnapshot() {
      await expect.poll(() => readStoredSnapshot(page)).not.toBeNull();
      return readStoredSnapshot(page);
    },

    /** Airplane mode. */
    async setOnline(isOnline) {
      isOffline = !isOnline;
      await context.setOffline(isOffline);
    },

    /** Kills the app and starts it on the same storage, offline too. */
    async restart() {
      await page.reload();
      if (!isOffline) return;
      // A new document reports `navigator.onLine` as true until the emulation changes.
      await context.setOffline(false);
      await context.setOffline(true);
    },

    /** Denies the camera for good. */
    async denyCamera() {
      // `context.clearPermissions` would also refuse the API requests of that moment.
      const { targetInfo } = await devTools.send('Target.getTargetInfo');
      await devTools.send('Browser.setPermission', {
        browserContextId: targetInfo.browserContextId,
        permission: { name: 'camera' },
        setting: 'denied',
      });
    },

    /** Shows `text` to the scanner, which must be open. */
    async scanBarcode(text) {
      await page.getByLabel('Simulate a scan').waitFor({ state: 'attached' });
      await page.evaluate(
        (detail) => window.dispatchEvent(new CustomEvent('preview-barcode', { detail })),
        text,
      );
    },

    /** Completes the open picker. `dateTime` is bank time, as in '2027-03-05T15:30'. */
    async pickDateTime(dateTime) {
      await page.getByLabel('Date and time', { exact: true }).fill(dateTime);
      await page.getByRole('button', { name: 'Done', exact: true }).last().click();
    },
  };
}
