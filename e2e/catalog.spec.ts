import { expect } from '@playwright/test';
import sharp from 'sharp';
import { foundBusiness, placeOrder } from '../server/test/shop';
import { button, field, shown, tab, ticket } from './support/controls';
import { test } from './support/fixtures';
import {
  addCategory,
  choice,
  deleteRecord,
  dialogButton,
  expectText,
  shownError,
  fillIn,
  save,
  storefront,
  toggle,
} from './support/shop-screens';

test('acceptance check 2: add a product', async ({ server, open }) => {
  const { owner, business } = await foundBusiness(server);
  const page = await open(owner, { path: 'catalog' });
  await expectText(page, 'Add your first product');

  await button(page, 'Add product').click();
  await fillIn(page, { Name: 'Pan dulce', Price: '1.50' });
  await addCategory(page, 'Bollería');
  await expect(choice(page, 'Bollería')).toBeChecked();
  await save(page);

  await expect(toggle(page, 'Pan dulce is available')).toBeChecked();
  const heading = (await page.getByRole('heading', { name: 'Bollería' }).boundingBox())!;
  expect((await button(page, 'Pan dulce, €1.50').boundingBox())!.y).toBeGreaterThan(heading.y);
  const { products, categories } = await storefront({ target: server, business });
  expect(products).toMatchObject([{ name: 'Pan dulce', price: '1.50', category_id: categories[0].id }]);
});

test('acceptance check 3: reject a bad price', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'product' });
  await field(page, 'Name').fill('Concha');
  for (const [price, message] of [
    ['0', 'Must be at least 0.01'],
    ['100000', 'Must be at most 99999.99'],
    ['1,234', 'This is ambiguous'],
  ]) {
    await field(page, 'Price').fill(price);
    await expect(shownError(page, message)).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }
});

test('a price typed 2,4 is 2.40, also when staff type it', async ({ shop, open }) => {
  const page = await open(shop.staff, { path: 'catalog' });
  await button(page, /^Pan dulce,/).click();
  await field(page, 'Price').fill('2,4');
  await save(page);
  await expect(button(page, 'Pan dulce, €2.40')).toBeVisible();
  expect((await storefront(shop)).products[0].price).toBe('2.40');
});

test('the toggle takes a product off sale, and puts it back', async ({ shop, open }) => {
  const page = await open(shop.staff, { path: 'catalog' });
  await toggle(page, 'Pan dulce is available').click();
  await expectText(page, 'Unavailable');
  await expect.poll(async () => (await storefront(shop)).products).toEqual([]);
  await toggle(page, 'Pan dulce is available').click();
  await expect.poll(async () => (await storefront(shop)).products).toHaveLength(1);
});

test('search ignores case and accents', async ({ shop, open }) => {
  await shop.owner.post('/products', { name: 'Crème brûlée', price: 4 });
  const page = await open(shop.owner, { path: 'catalog' });
  await page.getByRole('searchbox').fill(' BRULEE creme');
  await expect(button(page, /^Crème brûlée,/)).toBeVisible();
  await expect(button(page, /^Pan dulce,/)).toBeHidden();
  await page.getByRole('searchbox').fill('pizza');
  await expectText(page, 'No product matches');
});

test('a product renamed, repriced and deleted leaves past orders unchanged', async ({ shop, open }) => {
  await placeOrder(shop);
  const page = await open(shop.owner, { path: 'catalog' });
  await button(page, /^Pan dulce,/).click();
  await fillIn(page, { Name: 'Concha', Price: '9' });
  await save(page);
  await button(page, 'Concha, €9.00').click();
  await deleteRecord(page);
  await expectText(page, 'Add your first product');

  await tab(page, 'Orders').click();
  await ticket(page, 1).click();
  await expectText(page, /^Pan dulce$/);
  await expectText(page, 'Now sold out: Pan dulce');
  await expectText(page, '€5.00');
});

test('a photo is compressed, shown in the list and can be removed', async ({ shop, open }) => {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const page = await open(shop.owner, { path: 'catalog' });
  await button(page, /^Pan dulce,/).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles({ name: 'pan.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await save(page);

  const { photo_url } = (await storefront(shop)).products[0];
  expect(await sharp(await shop.target.anonymous.get(photo_url)).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
  await expect(page.locator(`img[src$="${photo_url}"]`)).toHaveJSProperty('naturalWidth', 1600);

  await button(page, /^Pan dulce,/).click();
  await button(page, /^Remove/).click();
  await save(page);
  expect((await storefront(shop)).products[0].photo_url).toBeNull();
});

test('a category may differ from another by an accent, and is told when its name is taken', async ({ shop, open }) => {
  await shop.owner.post('/categories', { name: 'Pâtes' });
  const page = await open(shop.staff, { path: 'catalog' });
  await button(page, 'Categories').click();
  await addCategory(page, 'Pâtés');
  for (const action of ['New category', 'Rename Pâtes']) {
    await button(page, action).click();
    await field(page, 'Name').fill(' PÂTÉS');
    await dialogButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Another category already has this name');
    await dialogButton(page, 'Cancel').click();
  }
  expect((await storefront(shop)).categories).toMatchObject([{ name: 'Pâtes' }, { name: 'Pâtés' }]);
});

test('categories are added, moved, renamed and deleted', async ({ shop, open }) => {
  const { id } = await shop.owner.post('/categories', { name: 'Bread' });
  await shop.owner.patch(`/products/${shop.product.id}`, { category_id: id });
  const names = async () => (await storefront(shop)).categories.map(({ name }) => name);
  const page = await open(shop.staff, { path: 'catalog' });
  await button(page, 'Categories').click();
  await addCategory(page, 'Cakes');
  await button(page, 'Move Cakes up').click();
  await expect.poll(names).toEqual(['Cakes', 'Bread']);

  await button(page, 'Rename Cakes').click();
  await field(page, 'Name').fill('Pastries');
  await dialogButton(page, 'Save').click();
  await button(page, 'Delete Bread').click();
  await dialogButton(page, 'Delete').click();
  await expect.poll(names).toEqual(['Pastries']);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'No category' })).toBeVisible();
  await expect(button(page, /^Pan dulce,/)).toBeVisible();
});

test('leaving the editor with typed text asks first', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'catalog' });
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Concha');
  await button(page, 'Back').click();
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Concha');
  await button(page, 'Back').click();
  await dialogButton(page, 'Discard').click();
  await expect(button(page, 'Add product')).toBeVisible();
  await expect(shown(page, 'Concha')).toBeHidden();
});
