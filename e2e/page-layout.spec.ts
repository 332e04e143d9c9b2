import { expect, type Locator } from '@playwright/test';
import { placeOrder } from '../server/test/shop';
import { button, tab } from './support/controls';
import { COMPUTER } from './support/devices';
import { test } from './support/fixtures';
import { choice } from './support/shop-screens';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test('the status bar and the home bar are each cleared once', async ({ shop, open }) => {
  const insets = { top: 47, bottom: 34 };
  const page = await open(shop.staff, {
    path: 'more',
    prepare: async page => void (await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets })),
  });
  const { y, height } = await boxOf(tab(page, 'More'));
  expect(y + height).toBeCloseTo(page.viewportSize()!.height - insets.bottom, -1);

  await button(page, 'Settings').click();
  const back = await boxOf(button(page, 'Back'));
  expect(back.y).toBeGreaterThanOrEqual(insets.top);
  expect(back.y).toBeLessThan(insets.top + 8);
});

for (const [device, viewport] of Object.entries({ phone: { width: 360, height: 640 }, computer: COMPUTER })) {
  test(`a badge leaves its icon free on a ${device}`, async ({ shop, open }) => {
    for (let count = 0; count < 12; count++) await placeOrder(shop);
    const page = await open(shop.owner, { path: 'more', viewport });
    async function expectBeside(control: Locator, badge: Locator) {
      await expect(badge).toBeInViewport({ ratio: 1 });
      const icon = await boxOf(control.getByText(/[\ue000-\uf8ff]/).first());
      expect((await boxOf(badge)).x).toBeGreaterThanOrEqual(icon.x + icon.width - 1);
      expect(await badge.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
    }

    await expectBeside(tab(page, 'Orders'), tab(page, 'Orders').getByText('12').last());
    await page.screenshot({ path: test.info().outputPath('tabs.png') });
    await button(page, 'Settings').click();
    await expectBeside(button(page, /^Open the next/), page.getByText('12', { exact: true }).filter({ visible: true }));
    await page.screenshot({ path: test.info().outputPath('header.png') });
  });
}

test("the page's lang follows the device, the chosen language and a customer's browser", async ({ shop, open }) => {
  const page = await open(shop.staff, { path: 'settings', locale: 'es-MX' });
  await expect(page.locator('html')).toHaveAttribute('lang', /^es/);
  await choice(page, 'Deutsch').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  const customer = await open(shop.target.anonymous, { path: (await placeOrder(shop)).link, locale: 'fr-FR' });
  await expect(customer.locator('html')).toHaveAttribute('lang', /^fr/);
});
