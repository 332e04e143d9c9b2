import { expect } from '@playwright/test';
import { placeOrder } from '../server/test/shop';
import { ticket } from './support/controls';
import { test } from './support/fixtures';

const storedKeys = page => page.evaluate(() => Object.keys(localStorage));

test('the cache carries the build’s own version, and an order cached in another shape does no harm', async ({ shop, open }) => {
  await placeOrder(shop);
  const oldKeys = [`members/${shop.owner.id}/orders`, `cache/older/${shop.owner.id}/orders`].map(key => `merchant-delivery/${key}`);
  const cacheOldOrder = keys => keys.forEach(key => (localStorage[key] = '[{"id":"1","version":1,"status":"new","finished_at":null}]'));
  const page = await open(shop.owner, { prepare: page => page.addInitScript(cacheOldOrder, oldKeys) });

  await expect(ticket(page, 1)).toBeVisible();
  await expect
    .poll(async () => (await storedKeys(page)).filter(key => key.endsWith('/orders')))
    .toEqual([expect.stringMatching(/\/cache\/[\da-f]{12}\//)]);
});

test('a window named like a pane of the demo is an ordinary one', async ({ shop, open }) => {
  await placeOrder(shop);
  const page = await open(shop.owner, { prepare: page => page.addInitScript(() => (window.name = 'pane-rider')) });
  // A pane would have storage of its own, and so no session. The same switch turns on the simulated position and camera.
  await expect(ticket(page, 1)).toBeVisible();
  expect((await storedKeys(page)).filter(key => key.startsWith('pane-'))).toEqual([]);
});
