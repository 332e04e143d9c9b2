import { expect } from '@playwright/test';
import { button, field, offlineBanner, shown, tab } from './support/controls';
import { test } from './support/fixtures';
import { Line } from './support/line';
import { holdWrites } from './support/lost-writes';
import { choosePhoto, smallPhoto } from './support/pictures';
import { dialogButton, expectText, storefront, toggle } from './support/shop-screens';

/** Keeps every photo from being prepared until the page's `releasePhotos` is called. */
const holdPhotos = page =>
  page.addInitScript(() => {
    const decode = window.createImageBitmap.bind(window);
    const released = new Promise(resolve => Object.assign(window, { releasePhotos: resolve }));
    window.createImageBitmap = file => released.then(() => decode(file));
  });

test('Save waits for a photo that is being prepared', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'catalog', prepare: holdPhotos });
  await button(page, /^Pan dulce,/).click();
  await choosePhoto(page, await smallPhoto(), 'Gallery');
  await button(page, 'Save').click();
  await page.evaluate('releasePhotos()');
  await expect(button(page, 'Save')).toBeHidden();
  expect((await storefront(shop)).products[0].photo_url).toContain('/uploads/');
});

test('leaving during a slow save offers no Discard, and the save closes no other screen', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'catalog' });
  const release = await holdWrites(page, '/products/*');
  await button(page, /^Pan dulce,/).click();
  await field(page, 'Price').fill('1.80');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expectText(page, 'Still saving');
  await dialogButton(page, 'Leave').click();

  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Concha');
  release('send');
  await expect.poll(async () => (await storefront(shop)).products[0].price).toBe('1.80');
  await expect(field(page, 'Name')).toHaveValue('Concha');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an unsent "sold out" stays in sight on Orders, and signing out names it', async ({ shop, open }) => {
  const line = new Line();
  const page = await open(shop.owner, { path: 'catalog', prepare: line.attach });
  await expect(toggle(page, 'Pan dulce is available')).toBeChecked();
  await line.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await toggle(page, 'Pan dulce is available').click();
  await tab(page, 'Orders').click();
  await expect(shown(page, 'Customers may still order Pan dulce.').first()).toBeVisible();

  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expectText(page, '1 draft, message or photo on this device has not been sent.');
});
