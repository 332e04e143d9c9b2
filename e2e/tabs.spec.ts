import { expect } from '@playwright/test';
import { button, shown } from './support/controls';
import { test } from './support/fixtures';
import { signInByCode } from './support/sign-in';

test('a browser’s tabs sign out together, also offline, and follow the next user', async ({ server, shop, open }) => {
  const page = await open(shop.owner, { path: 'settings' });
  const counter = await page.context().newPage();
  await counter.goto('');
  await expect(shown(counter, 'No orders yet')).toBeVisible();

  await page.route('**/auth/sign-out', route => route.abort());
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(counter, 'Send code')).toBeVisible();
  await expect.poll(() => counter.evaluate(() => Object.keys(localStorage))).toEqual(['merchant-delivery/config']);

  await signInByCode(page, shop.rider.email, () => server.codeFor(shop.rider.email));
  await expect(counter.getByRole('switch', { name: 'Available' })).toBeVisible();
});
