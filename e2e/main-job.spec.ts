import { expect } from '@playwright/test';
import { startProcess, stopProcesses } from '../server/test/process';
import { ALWAYS_OPEN, placeOrder, squareAround, STORE } from '../server/test/shop';
import { button, field, offlineBanner, shown, tab, ticket } from './support/controls';
import { test } from './support/fixtures';
import { openMailbox } from './support/mailbox';
import { acceptAndAssign } from './support/main-job';
import { createBusiness, signInByCode } from './support/sign-in';

test.afterEach(stopProcesses);

test('from a fresh account to a delivered order, on the durable server', async ({ open }) => {
  test.slow();
  const mailbox = await openMailbox();
  const settings = { DATA_DIR: test.info().outputPath('data'), SMTP_URL: mailbox.url, MAIL_FROM: 'codes@example.com' };
  const server = await startProcess(settings);

  const shop = await open(server.anonymous);
  await signInByCode(shop, 'olga@example.com', () => mailbox.codeFor('olga@example.com'));
  await createBusiness(shop);
  await expect(shown(shop, 'No orders yet')).toBeVisible();

  const owner = server.anonymous.with({ token: await shop.evaluate(() => JSON.parse(localStorage['merchant-delivery/token'])) });
  const business = await owner.get('/business');
  const product = await owner.post('/products', { name: 'Pan dulce', price: '1.50' });
  await owner.put('/hours', { items: ALWAYS_OPEN });
  await owner.post('/zones', { name: 'Centro', polygon: squareAround(business), fee: '2.00' });
  const invite = await owner.post('/invites', { role: 'rider' });

  const geolocation = { latitude: STORE.lat, longitude: STORE.lng, accuracy: 10 };
  const rider = await open(server.anonymous, { permissions: ['geolocation', 'notifications'], geolocation });
  await signInByCode(rider, 'rita@example.com', () => mailbox.codeFor('rita@example.com'));
  await button(rider, /^Join as Rider/).click();
  await field(rider, 'Invite code').fill(` ${invite.code.toLowerCase()}`);
  await field(rider, 'Your name').fill('Rita');
  await button(rider, 'Join').click();
  await rider.getByRole('switch', { name: /^Available/ }).click();
  await expect(shown(rider, 'Waiting for a delivery')).toBeVisible();

  // The customer lives next door, as this rider does not move.
  const { id } = await placeOrder({ target: server, business, product }, STORE);
  await acceptAndAssign(shop, 1);
  for (const step of ['Picked Up', 'Delivered', 'Confirm delivery']) await button(rider, step).click();
  await expect(shown(shop, 'Confirmed by the rider, Rita')).toBeVisible();

  await server.stop('SIGKILL');
  await expect(offlineBanner(shop)).toBeVisible();
  await startProcess({ ...settings, PORT: new URL(server.url).port });
  await expect(offlineBanner(shop)).toBeHidden();
  await button(shop, 'Back').click();
  await tab(shop, 'Done').click();
  await expect(ticket(shop, 1)).toContainText('Delivered');
  expect(await owner.get(`/orders/${id}`)).toMatchObject({ status: 'delivered', delivered_at: expect.any(String) });
  await mailbox.close();
});
