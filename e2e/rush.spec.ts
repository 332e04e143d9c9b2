import { expect } from '@playwright/test';
import { orderAt, placeOrder } from '../server/test/shop';
import { button, shown, ticket } from './support/controls';
import { test } from './support/fixtures';
import { detailOf } from './support/riding';

test('from inside an order, the next new one is in sight and one tap away', async ({ shop, open }) => {
  const page = await open(shop.staff, detailOf(await placeOrder(shop)));
  const next = button(page, /^Open the next new order/);
  await expect(button(page, 'Accept')).toBeVisible();
  await expect(next).toBeHidden();

  await placeOrder(shop, { customer_name: 'Jon' });
  await placeOrder(shop, { customer_name: 'Amaia' });
  await expect(next).toHaveAccessibleName(/2 waiting/);
  await next.click();
  await expect(page.getByRole('heading', { name: 'Order #2' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(ticket(page, 3)).toBeVisible();
});

test('a rider drops out: the counter sees why and whom to tell without scrolling, and the customer sees the delay', async ({
  server,
  shop,
  open,
}) => {
  const order = await orderAt(shop, 'picked_up');
  const customer = await open(server.anonymous, { path: order.link });
  await expect(shown(customer, 'On its way to you')).toBeVisible();
  await shop.rider.patch(`/assignments/${order.assignment.id}`, { status: 'released', release_reason: 'Flat tyre' });
  await expect(shown(customer, 'Held up on the way')).toBeVisible();

  const page = await open(shop.staff, { ...detailOf(order), viewport: { width: 360, height: 640 } });
  const atOnce = [shown(page, 'Rita released. Reason: Flat tyre'), shown(page, '+34 600 123 456'), button(page, 'Chat with Customer')];
  for (const part of atOnce) await expect(part).toBeInViewport({ ratio: 1 });

  await button(page, 'Assign Rider').click();
  await expect(button(page, /^Rita, Had this order before/)).toBeVisible();
});
