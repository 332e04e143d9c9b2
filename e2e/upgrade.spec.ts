// The server is stopped and started again with a newer web app, under a tab that stays open.
import { expect, type Page } from '@playwright/test';
import { placeOrder } from '../server/test/shop';
import { isRinging, listenForAlerts } from './support/alerts';
import { button, field, offlineBanner, shown, tab, ticket } from './support/controls';
import { test as base } from './support/fixtures';
import { expectWorker, startUpgradable, type Upgradable } from './support/upgrade';

const test = base.extend<{ server: Upgradable }>({
  server: async ({}, use, { outputDir }) => {
    const server = await startUpgradable(outputDir);
    await use(server);
    await server.close();
  },
});

test.slow();

const IDLE_MS = 11_000;

/** `undefined` in the middle of a reload. */
const versionOf = (page: Page) => page.evaluate(() => window.appVersion ?? 'old').catch(() => undefined);
const expectNewVersion = (page: Page) => expect.poll(() => versionOf(page), { timeout: 45_000 }).toBe('new');

test('an idle counter moves to the new version by itself, rings there untouched, and starts it offline', async ({ server, shop, open }) => {
  const page = await open(shop.staff, { serviceWorkers: 'allow', prepare: listenForAlerts });
  await tab(page, 'Catalog').click();
  await expectWorker(page);

  await server.upgrade();

  await expectNewVersion(page);
  await expect(page).toHaveURL(/\/catalog$/);
  await placeOrder(shop);
  await expect.poll(() => isRinging(page)).toBe(true);

  const keptPages = () => page.evaluate(async () => (await caches.match('/app/index.html', { ignoreSearch: true }))?.text());
  await expect.poll(keptPages, { timeout: 60_000 }).toContain(server.newFolder);
  await server.close();
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  expect(await versionOf(page)).toBe('new');
});

test('the first reload runs the new version', async ({ server, shop, open }) => {
  const page = await open(shop.staff, { serviceWorkers: 'allow' });
  await expectWorker(page);
  await page.goto('about:blank');

  await server.upgrade();
  await page.goto('orders');

  expect(await versionOf(page)).toBe('new');
});

test('a form that is half filled in holds the upgrade back until it is saved', async ({ server, shop, open }) => {
  const page = await open(shop.owner, { path: 'catalog', prepare: page => page.clock.install() });
  await button(page, /^Pan dulce/).click();
  await field(page, 'Name').fill('Pan de muerto');

  await Promise.all([page.waitForResponse(async response => response.url().endsWith('/app/')), server.upgrade()]);
  await expect(offlineBanner(page)).toBeHidden();
  await page.clock.runFor(IDLE_MS);

  await expect(field(page, 'Name')).toHaveValue('Pan de muerto');
  expect(await versionOf(page)).toBe('old');
  await button(page, 'Save').click();
  await expectNewVersion(page);
  await expect(button(page, /^Pan de muerto/)).toBeVisible();
});

test("a customer's page moves too, and keeps the message being written", async ({ server, shop, open }) => {
  const { link } = await placeOrder(shop);
  const page = await open(server.anonymous, { path: link });
  await field(page, 'Message').fill('Please ring tw');

  await server.upgrade();

  await expectNewVersion(page);
  await expect(field(page, 'Message')).toHaveValue('Please ring tw');
});

test('a screen whose code has left the server opens in the new version at once', async ({ server, shop, open }) => {
  await placeOrder(shop);
  const page = await open(shop.staff, {
    async prepare(page) {
      await page.route('**/OrderDetailScreen-*', route => route.abort());
      // The tab learns of the upgrade from the missing code alone.
      await page.route('**/app/', route => (route.request().isNavigationRequest() ? route.continue() : route.abort()));
    },
  });
  await expect(ticket(page, 1)).toBeVisible();
  await Promise.all([page.waitForEvent('websocket'), server.upgrade()]);
  await expect(offlineBanner(page)).toBeHidden();
  await page.unrouteAll();

  await ticket(page, 1).click();

  await expectNewVersion(page);
  await expect(shown(page, 'Ring twice')).toBeVisible();
});
