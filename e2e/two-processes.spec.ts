import { expect } from '@playwright/test';
import { findPostgres, startCluster } from '../server/test/postgres';
import { startProcess, stopProcesses } from '../server/test/process';
import { INSIDE_ZONE, openShop, placeOrder } from '../server/test/shop';
import { button, field, shown } from './support/controls';
import { test as base } from './support/fixtures';
import { acceptAndAssign } from './support/main-job';

const test = base.extend<{ databaseUrl: string }>({
  databaseUrl: async ({}, use) => {
    const cluster = await startCluster();
    await use(cluster.url);
    await stopProcesses();
    await cluster.remove();
  },
});

test.skip(!findPostgres(), 'Needs PostgreSQL');
test.slow();

test('the main job on PostgreSQL, with the shop on one process and its rider and customer on another', async ({ databaseUrl, open }) => {
  const [first, second] = await Promise.all([1, 2].map(() => startProcess({ DATABASE_URL: databaseUrl })));
  const shop = await openShop(first);
  const geolocation = { latitude: INSIDE_ZONE.lat, longitude: INSIDE_ZONE.lng, accuracy: 10 };
  const counter = await open(shop.staff);
  const rider = await open(shop.rider.at(second.url), { permissions: ['geolocation', 'notifications'], geolocation });
  await expect(shown(counter, 'No orders yet')).toBeVisible();
  await expect(shown(rider, 'Waiting for a delivery')).toBeVisible();

  const { id, token } = await placeOrder({ ...shop, target: second });
  const customer = await open(second.anonymous, { path: `order#${token}` });
  await acceptAndAssign(counter, 1);
  await field(customer, 'Message').fill('The bell is broken');
  await button(customer, 'Send').click();
  await expect(button(counter, /^Chat with Customer.*1/)).toBeVisible();
  for (const step of ['Picked Up', 'Delivered', 'Confirm delivery']) await button(rider, step).click();

  await expect(shown(counter, `Confirmed by the rider, ${shop.rider.name}`)).toBeVisible();
  await expect(shown(customer, 'Delivered').first()).toBeVisible();
  expect(await shop.owner.get(`/orders/${id}`)).toMatchObject({ status: 'delivered' });
});
