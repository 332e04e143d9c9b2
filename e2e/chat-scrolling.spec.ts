import { expect } from '@playwright/test';
import { DAY_MS } from '@merchant-delivery/domain/time';
import { placeOrder, say } from '../server/test/shop';
import { bubble, composer, messageList, sayNumbered, send, threadPath, unreadOf } from './support/chat';
import { button } from './support/controls';
import { setInFront } from './support/devices';
import { test } from './support/fixtures';

test.use({ serverOptions: { env: { RATE_LIMIT_FACTOR: '100' } } });

async function threadOf(shop, { length, readUpTo }) {
  const order = await placeOrder(shop);
  await sayNumbered(order.customer, order.thread_id, 1, length);
  await shop.owner.post(`/threads/${order.thread_id}/read`, { seq: readUpTo });
  return order;
}

async function scrollBy(page, pixels) {
  await messageList(page).hover();
  await page.mouse.wheel(0, pixels);
}

const readSeqOf = async (shop, threadId) => (await shop.owner.get(`/threads/${threadId}`)).read_seq;

test('a thread opens at its first unread message, and only what comes into sight is read', async ({ shop, open }) => {
  const { thread_id } = await threadOf(shop, { length: 160, readUpTo: 70 });
  const page = await open(shop.staff, { path: threadPath(thread_id) });

  await expect(bubble(page, 'Message 71')).toBeInViewport({ ratio: 0.95 });
  await expect(bubble(page, 'Message 71')).toContainText('New messages');
  await expect.poll(() => readSeqOf(shop, thread_id)).toBeGreaterThan(75);
  const readSeq = await readSeqOf(shop, thread_id);
  await expect(page.getByText(`Message ${readSeq}`, { exact: true })).toBeInViewport();

  await button(page, `${160 - readSeq} new messages`).click();
  await expect(bubble(page, `Message ${readSeq + 1}`)).toBeInViewport();
  await send(page, 'Caught up');
  await expect(bubble(page, 'Caught up')).toBeInViewport({ ratio: 0.95 });
  await expect.poll(() => unreadOf(shop.owner, thread_id)).toBe(0);
});

test('older messages load without a jump', async ({ shop, open }) => {
  const { thread_id } = await threadOf(shop, { length: 100, readUpTo: 100 });
  const page = await open(shop.staff, { path: threadPath(thread_id) });
  await expect(bubble(page, 'Message 100')).toBeInViewport({ ratio: 0.95 });
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(/\/messages\?after=/, route => released.then(() => route.fallback()));

  await expect(async () => {
    await scrollBy(page, -1500);
    expect(await messageList(page).evaluate(list => list.scrollTop)).toBe(0);
    await expect(bubble(page, 'Message 52')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const before = await bubble(page, 'Message 55').boundingBox();
  release();

  await expect(page.getByText('Loading older messages…')).toBeHidden();
  await expect(bubble(page, 'Message 50')).toBeAttached();
  await expect.poll(async () => Math.abs((await bubble(page, 'Message 55').boundingBox()).y - before.y)).toBeLessThan(2);
});

test('a reader who has scrolled up stays put, and is offered the new message', async ({ shop, open }) => {
  const { thread_id, customer } = await threadOf(shop, { length: 40, readUpTo: 40 });
  const page = await open(shop.staff, { path: threadPath(thread_id) });
  await expect(bubble(page, 'Message 40')).toBeInViewport();
  await say(customer, thread_id, 'Followed');
  await expect(bubble(page, 'Followed')).toBeInViewport({ ratio: 0.95 });
  await expect(async () => {
    await scrollBy(page, -900);
    await expect(button(page, 'Go to the latest message')).toBeVisible({ timeout: 500 });
  }).toPass();

  await say(customer, thread_id, 'Not followed');

  await expect(button(page, '1 new message')).toBeVisible();
  await expect(bubble(page, 'Not followed')).not.toBeInViewport();
  expect(await unreadOf(shop.owner, thread_id)).toBe(1);
  await button(page, '1 new message').click();
  await expect(bubble(page, 'Not followed')).toBeInViewport({ ratio: 0.95 });
  await expect.poll(() => unreadOf(shop.owner, thread_id)).toBe(0);
});

test('a burst that arrives in the background waits at its first message', async ({ shop, open }) => {
  const { thread_id, customer } = await threadOf(shop, { length: 20, readUpTo: 20 });
  const page = await open(shop.staff, { path: threadPath(thread_id) });
  await expect(bubble(page, 'Message 20')).toBeInViewport();
  await setInFront(page, false);
  await sayNumbered(customer, thread_id, 21, 50);
  await expect(button(page, '30 new messages')).toBeVisible();

  await setInFront(page, true);

  await expect(bubble(page, 'Message 21')).toBeInViewport({ ratio: 0.95 });
  await expect(bubble(page, 'Message 21')).toContainText('New messages');
  await expect.poll(() => readSeqOf(shop, thread_id)).toBeGreaterThan(25);
  expect(await unreadOf(shop.owner, thread_id)).toBeGreaterThan(10);
});

test('the last message and the composer stay in sight when a keyboard shrinks the page', async ({ shop, open }) => {
  const { thread_id } = await threadOf(shop, { length: 30, readUpTo: 30 });
  const page = await open(shop.staff, { path: threadPath(thread_id) });
  await expect(bubble(page, 'Message 30')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 420 });
  await composer(page).fill('One\nTwo\nThree');

  await expect(composer(page)).toBeInViewport({ ratio: 1 });
  await expect(bubble(page, 'Message 30')).toBeInViewport({ ratio: 0.95 });
});

test('days are separated, and the page holds messages in reading order', async ({ server, shop, open }) => {
  server.clock.set(new Date().setUTCHours(12, 0, 0, 0));
  const { thread_id, customer } = await threadOf(shop, { length: 2, readUpTo: 2 });
  server.clock.advance(DAY_MS);
  await sayNumbered(customer, thread_id, 3, 4);
  const page = await open(shop.staff, { path: threadPath(thread_id) });

  const texts = /^(Message \d|Today|Yesterday)$/;
  const expected = ['Yesterday', 'Message 1', 'Message 2', 'Today', 'Message 3', 'Message 4'];
  await expect(messageList(page).getByText(texts)).toHaveText(expected);
});
