import { expect } from '@playwright/test';
import { HOUR_MS } from '@merchant-delivery/domain/time';
import { placeOrder, signIn } from '../server/test/shop';
import { button, field, shown, tab } from './support/controls';
import { setInFront } from './support/devices';
import { test } from './support/fixtures';
import { choice, dialogButton, expectText, shownError, toggle } from './support/shop-screens';

const CODE = /^[A-Z\d]{6}$/;

test('an invite lets one person in, and another lapses after 48 hours', async ({ server, shop, open }) => {
  const page = await open(shop.owner, { path: 'business/team' });
  await button(page, 'Invite a rider').click();
  const code = await shown(page, CODE).textContent();
  expect(await (await signIn(server)).post('/invites/redeem', { code, display_name: 'Nuria' })).toMatchObject({ role: 'rider' });
  await page.reload();
  await expectText(page, 'Nuria');

  await button(page, 'Invite staff').click();
  await expectText(page, /^Staff · until/);
  await expect(shown(page, CODE)).toHaveCount(1);
  server.clock.advance(48 * HOUR_MS);
  await expect(shown(page, CODE)).toHaveCount(0);
});

test('a member is renamed, loses access and gets it back', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'business/team' });
  await button(page, 'Rename Sam').click();
  await field(page, 'Name').fill('Samuel');
  await dialogButton(page, 'Save').click();

  await toggle(page, 'Samuel has access').click();
  await dialogButton(page, 'Remove access').click();
  await expectText(page, 'Staff · no access');
  expect(await shop.staff.outcome('GET', '/orders')).toBe('403 forbidden');
  await toggle(page, 'Samuel has access').click();
  await expect(toggle(page, 'Samuel has access')).toBeChecked();
  expect(await shop.staff.outcome('GET', '/orders')).toBe('200');
});

test('a transfer swaps the roles on both devices', async ({ shop, open }) => {
  const heir = await open(shop.staff);
  await expect(tab(heir, 'Catalog')).toBeVisible();
  const page = await open(shop.owner, { path: 'business' });
  await button(page, 'Transfer the business').click();
  await expect(dialogButton(page, 'Transfer')).toBeDisabled();
  await choice(page, 'Sam').click();
  await dialogButton(page, 'Transfer').click();

  await expect(tab(page, 'Catalog')).toBeVisible();
  await expect(tab(page, 'Reports')).toBeHidden();
  await setInFront(heir, false);
  await setInFront(heir, true);
  await expect(tab(heir, 'Reports')).toBeVisible();
});

test('the business can be deleted once no order is open', async ({ shop, open }) => {
  const order = await placeOrder(shop);
  const page = await open(shop.owner, { path: 'business' });
  await button(page, 'Delete the business').click();
  await dialogButton(page, 'Delete').click();
  await expect(shownError(page, 'Finish or close the open orders first')).toBeVisible();

  await order.customer.post('/customer/order/cancel');
  await dialogButton(page, 'Delete').click();
  await expectText(page, 'How would you like to start?');
  expect(await shop.target.customerApp.all('/customer/businesses')).toEqual([]);
});
