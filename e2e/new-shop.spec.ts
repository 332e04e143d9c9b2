import { expect } from '@playwright/test';
import { placeOrder } from '../server/test/shop';
import { button, shown, ticket } from './support/controls';
import { test } from './support/fixtures';
import { expectText, fillIn, save, SQUARE, storefront, tapMap } from './support/shop-screens';
import { createBusiness, signInByCode } from './support/sign-in';

test('a new owner gets from sign-in to a first order with the screens alone', async ({ server, open }) => {
  server.clock.set(Date.parse('2030-06-04T12:00:00+02:00'));
  const page = await open(server.anonymous);
  await signInByCode(page, 'olga@example.com', () => server.codeFor('olga@example.com'));
  await createBusiness(page);

  await button(page, 'Add a product').click();
  await fillIn(page, { Name: 'Pan dulce', Price: '1,5' });
  await save(page);
  await expect(button(page, 'Add a product')).toBeHidden();

  await button(page, 'Set opening hours').click();
  await button(page, 'Add hours on Tuesday').click();
  await save(page);

  await button(page, 'Add a delivery zone').click();
  await tapMap(page, SQUARE);
  await fillIn(page, { Name: 'Centro', 'Delivery fee': '2' });
  await save(page);
  await expectText(page, 'No orders yet');
  await expect(button(page, 'Take your first order')).toBeVisible();

  const [business] = await server.customerApp.all('/customer/businesses');
  const [product] = (await storefront({ target: server, business })).products;
  await placeOrder({ target: server, business, product }, { lat: business.lat, lng: business.lng });
  await expect(ticket(page, 1)).toContainText('€5.00');
  await expect(shown(page, 'Get ready for your first order')).toBeHidden();
});
