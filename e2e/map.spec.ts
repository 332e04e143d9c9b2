import { expect } from '@playwright/test';
import { orderAt } from '../server/test/shop';
import { button, shown } from './support/controls';
import { test } from './support/fixtures';
import { detailOf } from './support/riding';

const TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"/>';

/** Opens Live Tracking, answering for Mapbox, and collects the tiles that were asked for. */
async function track(shop, open, options = {}) {
  const tiles = [];
  const answer = route => {
    tiles.push(route.request().url());
    return route.fulfill({ contentType: 'image/svg+xml', body: TILE });
  };
  const prepare = page => page.route('https://api.mapbox.com/**', answer);
  const page = await open(shop.staff, { ...detailOf(await orderAt(shop, 'picked_up')), ...options, prepare });
  await button(page, 'Live Tracking').click();
  await expect(button(page, 'Zoom in')).toBeVisible();
  return { page, tiles };
}

test('without a token the map says why it has no streets, has a scale and rings that follow its zoom, and asks Mapbox for nothing', async ({
  shop,
  open,
}) => {
  const { page, tiles } = await track(shop, open);
  const scale = page
    .getByRole('group')
    .filter({ has: button(page, 'Zoom in') })
    .getByText(/^\d+ k?m$/);
  const before = await scale.textContent();
  const firstRing = page.locator('.leaflet-container').last().locator('[data-distance]').first();
  await expect(firstRing).toHaveAttribute('data-distance', /^\d+ k?m$/);
  const radius = await firstRing.getAttribute('data-distance');
  await expect(shown(page, /^No streets: this server has no Mapbox token/)).toBeVisible();
  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await expect(scale).not.toHaveText(before);
  await expect(firstRing).not.toHaveAttribute('data-distance', radius);
  expect(tiles).toEqual([]);
});

test.describe('with a Mapbox token', () => {
  test.use({ serverOptions: { env: { MAPBOX_TOKEN: 'pk.test' } } });

  test("the map shows Mapbox's tiles, dark in dark mode, with its logo and links", async ({ shop, open }) => {
    const { page, tiles } = await track(shop, open, { colorScheme: 'dark' });
    await expect.poll(() => tiles[0]).toMatch(/\/styles\/v1\/mapbox\/dark-v11\/tiles\/512\/\d+\/\d+\/\d+@2x\?access_token=pk\.test$/);
    await expect(page.getByRole('img', { name: 'Mapbox' }).last()).toBeVisible();
    await expect(page.getByRole('link', { name: '© OpenStreetMap' }).last()).toBeVisible();
  });
});
