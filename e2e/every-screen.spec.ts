import { expect, type Page } from '@playwright/test';
import type { Client } from '../server/test/client';
import { uploadPhoto } from '../server/test/pictures';
import { INSIDE_ZONE, orderAt, placeOrder, say, signIn, type Shop } from '../server/test/shop';
import { faultsOn } from './support/audit';
import { shown } from './support/controls';
import { COMPUTER } from './support/devices';
import { test } from './support/fixtures';

const SETUPS = {
  'in German and dark on a small phone': { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  'in Spanish and light on a computer': { locale: 'es-ES', colorScheme: 'light', viewport: COMPUTER },
} as const;

/** A shop in the middle of its day, with names long enough to strain a layout. */
async function fillDay(shop: Shop) {
  const { owner, rider } = shop;
  const category = await owner.post('/categories', { name: 'Brot und Brötchen' });
  await owner.post('/products', { name: 'Sonnenblumenkernvollkornbrot mit Kürbiskernen', price: '14.90', category_id: category.id });
  const dates = { starts_at: '2020-01-01T00:00:00Z', ends_at: '2099-01-01T00:00:00Z' };
  const promotion = await owner.post('/promotions', { title: 'Freitagnachmittagsangebot', kind: 'percent', value: 10, ...dates });
  await owner.post('/invites', { role: 'rider' });

  const delivered = await orderAt(shop, 'delivered');
  await rider.patch(`/assignments/${delivered.assignment.id}`, { proof_photo_url: await uploadPhoto(rider, 'proof') });
  const riding = await orderAt(shop, 'picked_up');
  await rider.post('/rider/location', { ...INSIDE_ZONE, lng: INSIDE_ZONE.lng - 0.005, accuracy_m: 10 });
  const waiting = await placeOrder(shop, { customer_name: 'Maximiliane Schwarzenberger-Oppenheimer' });
  await say(riding.customer, riding.thread_id, 'The bell is broken, so please call when you are outside.');
  await say(owner, riding.thread_id, 'Will do!');
  await say(owner, riding.riderThreadId, 'Please call the customer');
  return { promotion, delivered, riding, waiting };
}

async function screensOf(shop: Shop): Promise<Record<string, [Client, string[]]>> {
  const { promotion, delivered, riding, waiting } = await fillDay(shop);
  const orders = [waiting, riding, delivered].map(({ id }) => `orders/${id}`);
  const business = ['', '/contact', '/hours', '/zones', `/zone/${shop.zone.id}`, '/team'].map(path => `business${path}`);
  return {
    'the first steps': [await signIn(shop.target), ['welcome', 'new-business', 'join']],
    'sign-in and the order page': [shop.target.anonymous, ['sign-in', riding.link, delivered.link, 'order#expired']],
    'orders and chats': [shop.owner, ['orders', ...orders, `orders/${riding.id}/tracking`, 'chats', `chats/${riding.thread_id}`]],
    'catalog, promotions and reports': [
      shop.owner,
      ['catalog', `product/${shop.product.id}`, 'categories', 'promotions', `promotion/${promotion.id}`, 'reports'],
    ],
    'profile and settings': [shop.owner, ['more', ...business, 'settings']],
    'the rider': [shop.rider, ['deliveries', `deliveries/${riding.assignment.id}`, `chats/${riding.riderThreadId}`]],
  };
}

async function settled(page: Page): Promise<void> {
  await expect(shown(page, /\w/).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: /Wird geladen|Cargando/ })).toHaveCount(0);
}

const GROUPS = [
  'the first steps',
  'sign-in and the order page',
  'orders and chats',
  'catalog, promotions and reports',
  'profile and settings',
  'the rider',
];

for (const [setup, options] of Object.entries(SETUPS)) {
  for (const group of GROUPS) {
    test(`${group}: every screen is usable ${setup}`, async ({ shop, open }) => {
      test.slow();
      const [caller, paths] = (await screensOf(shop))[group];
      const page = await open(caller, { ...options, path: '/health', reducedMotion: 'reduce' });
      for (const [index, path] of paths.entries()) {
        await page.goto('about:blank');
        await page.goto(path);
        await settled(page);
        await page.screenshot({ path: test.info().outputPath(`${index}.png`) });
        expect.soft(await faultsOn(page), path).toEqual([]);
      }
    });
  }
}
