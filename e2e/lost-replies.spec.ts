import { expect } from '@playwright/test';
import { orderAt, placeOrder, signIn } from '../server/test/shop';
import { button, field, shown } from './support/controls';
import { test } from './support/fixtures';
import { Line } from './support/line';
import { holdWrites, loseReply } from './support/lost-writes';
import { AT_THE_STORE, confirmationOf, recordedTime } from './support/riding';
import { dialogButton, expectText, fillIn, save, storefront, toggle } from './support/shop-screens';

const NOT_KNOWN = /not known whether/;

let line;
test.beforeEach(() => void (line = new Line()));

test('a customer whose cancel got no reply is not told that it is too late', async ({ server, shop, open }) => {
  const page = await open(server.anonymous, { path: (await placeOrder(shop)).link, prepare: line.attach });
  await loseReply(page, line, '/customer/order/cancel');
  await button(page, 'Cancel order').click();
  await dialogButton(page, 'Yes, cancel it').click();
  await expectText(page, NOT_KNOWN);

  line.mend();
  await expectText(page, 'You cancelled this order');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a rejection that hangs while a colleague accepts says so at once', async ({ shop, open }) => {
  const { id } = await placeOrder(shop);
  const page = await open(shop.staff, { path: `orders/${id}` });
  const release = await holdWrites(page, '/transition');
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Sold out');
  await button(page, 'Reject order').click();
  await expect(dialogButton(page, 'Cancel')).toBeDisabled();

  await shop.owner.post(`/orders/${id}/transition`, { to: 'accepted', prep_minutes: 10 });
  await expectText(page, 'Order changed elsewhere');
  release('lose');
  await expect(button(page, 'Mark Ready')).toBeVisible();
});

test('a Join that got no reply enters the business once the server answers', async ({ server, shop, open }) => {
  const { code } = await shop.owner.post('/invites', { role: 'staff' });
  const page = await open(await signIn(server), { path: 'join', prepare: line.attach });
  await loseReply(page, line, '/invites/redeem');
  await fillIn(page, { 'Invite code': code, 'Your name': 'Nuria' });
  await button(page, 'Join').click();
  await expectText(page, NOT_KNOWN);

  line.mend();
  await expect(page.getByRole('tab', { name: 'Catalog' })).toBeVisible();
});

test('a new product that got no reply is not called unseen, and stops being a draft', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'catalog', prepare: line.attach });
  await loseReply(page, line, '/products');
  await button(page, 'Add product').click();
  await fillIn(page, { Name: 'Concha', Price: '2' });
  await save(page);
  await expectText(page, NOT_KNOWN);
  await expectText(page, '1 catalog change is not confirmed.');

  line.mend();
  await expect(button(page, 'Concha, €2.00')).toBeVisible();
  await expect(shown(page, /catalog change/)).toBeHidden();
  expect((await storefront(shop)).products).toHaveLength(2);
});

test('the Closed switch corrects itself after a lost reply', async ({ shop, open }) => {
  const page = await open(shop.owner, { path: 'business', prepare: line.attach });
  await loseReply(page, line, '/business');
  await toggle(page, /^Mark as Closed/).click();
  await expectText(page, NOT_KNOWN);

  line.mend();
  await expect(toggle(page, /^Mark as Closed/)).toBeChecked();
  await expectText(page, 'it was saved');
});

test('a rider whose Available got no reply sees the switch as the server has it', async ({ shop, open }) => {
  await shop.rider.put('/rider/status', { available: false });
  const page = await open(shop.rider, { ...AT_THE_STORE, prepare: line.attach });
  await loseReply(page, line, '/rider/status');
  await toggle(page, /^Available/).click();
  await expectText(page, NOT_KNOWN);

  line.mend();
  await expect(toggle(page, /^Available/)).toBeChecked();
});

test('a confirmation that got no reply says one thing above its button, and then shows the receipt', async ({ shop, open }) => {
  const page = await open(shop.rider, { ...confirmationOf(await orderAt(shop, 'picked_up')), prepare: line.attach });
  await loseReply(page, line, '/assignments/*');
  await button(page, /^Confirm/).click();
  await expectText(page, NOT_KNOWN);
  await expect(shown(page, /This step needs a connection/)).toBeHidden();
  await page.screenshot({ path: test.info().outputPath('not-known.png') });

  line.mend();
  await expect(recordedTime(page)).toBeVisible();
});
