import { expect } from '@playwright/test';
import { foundBusiness, hire, signIn } from '../server/test/shop';
import { faultsOn } from './support/audit';
import { button, field, shown, tab } from './support/controls';
import { test } from './support/fixtures';
import { dialogButton, expectText, fillIn, shownError } from './support/shop-screens';
import { addAuthenticator, signInByCode } from './support/sign-in';

const setActive = (owner, member, active) => owner.patch(`/members/${member.id}`, { active });

test('the owner cancels an invite, and its code lets nobody in', async ({ server, shop, open }) => {
  const { code } = await shop.owner.post('/invites', { role: 'rider' });
  const page = await open(shop.owner, { path: 'business/team' });
  await button(page, `Cancel invite ${code}`).click();
  await page.screenshot({ path: test.info().outputPath('cancel.png') });
  await dialogButton(page, 'Cancel invite').click();

  await expect(page.getByText(code)).toHaveCount(0);
  expect(await (await signIn(server)).outcome('POST', '/invites/redeem', { code, display_name: 'Ivy' })).toBe('422 invite_invalid');
});

test('a member is told of their removal, their return and becoming the owner, with no restart', async ({ shop, open }) => {
  const page = await open(shop.staff);
  await expect(tab(page, 'Orders')).toBeVisible();

  await setActive(shop.owner, shop.staff, false);
  await expectText(page, 'You no longer have access to Panadería Sol (Staff).');
  await expectText(page, 'How would you like to start?');
  await page.screenshot({ path: test.info().outputPath('removed.png') });
  expect(await faultsOn(page)).toEqual([]);

  await setActive(shop.owner, shop.staff, true);
  await expectText(page, 'You now have access to Panadería Sol (Staff).');
  await expect(shown(page, 'no longer')).toBeHidden();

  await shop.owner.post('/business/transfer', { membership_id: shop.staff.id });
  await expectText(page, 'You are now the owner of Panadería Sol.');
  await expect(tab(page, 'Reports')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('owner.png') });
  await button(page, 'Got it').click();
  await expect(shown(page, 'You are now')).toBeHidden();
});

test('a rider hears of a change in another business, and of one made while the app was closed', async ({ server, shop, open }) => {
  const { owner } = await foundBusiness(server, { name: 'Flores Luna' });
  const elsewhere = await hire({ target: server, owner }, 'staff', 'Rita', shop.rider);
  const page = await open(shop.rider);
  await expect(tab(page, 'Deliveries')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await setActive(owner, elsewhere, false);
  await expectText(page, 'You no longer have access to Flores Luna');

  const address = page.url();
  await page.goto('about:blank');
  await setActive(owner, elsewhere, true);
  await page.goto(address);
  await expectText(page, 'You now have access to Flores Luna');
});

test('joining by a code brings no news of access', async ({ server, shop, open }) => {
  const { code } = await shop.owner.post('/invites', { role: 'staff' });
  const page = await open(await signIn(server), { path: 'join' });
  await fillIn(page, { 'Invite code': code, 'Your name': 'Ivy' });
  await button(page, 'Join').click();
  await expectText(page, 'No orders yet');
  await expect(shown(page, 'You now have access')).toBeHidden();
});

test('Settings lists a passkey and removes it, after which it signs nobody in', async ({ shop, open }) => {
  const page = await open(shop.staff, { path: 'settings' });
  await addAuthenticator(page);
  await button(page, 'Add a passkey').click();
  await expectText(page, 'No sign-in recorded');
  await button(page, 'Add a passkey').click();
  await expectText(page, 'This device already has a passkey');
  await page.screenshot({ path: test.info().outputPath('passkeys.png') });

  await button(page, /^Remove passkey: Added/).click();
  await dialogButton(page, 'Remove').click();
  await expect(shown(page, 'No sign-in recorded')).toBeHidden();

  await shop.staff.post('/auth/sign-out');
  await button(page, 'Use a passkey').click();
  await expectText(page, 'That passkey is not known here');
});

test('the fifth wrong try says that the code is dead, and a new code starts afresh', async ({ server, shop, open }) => {
  const { email } = shop.staff;
  const page = await open(server.anonymous);
  await signInByCode(page, email, async () => '000000');
  await expect(shownError(page, 'That code is wrong')).toBeVisible();
  for (let tries = 1; tries < 5; tries++) await Promise.all([page.waitForResponse('**/verify'), button(page, 'Sign in').click()]);
  await expect(shownError(page, 'After 5 wrong tries this code no longer works')).toBeVisible();

  await button(page, 'Send a new code').click();
  await expect(field(page, 'Code')).toBeEmpty();
  await expect(shownError(page, 'wrong')).toBeHidden();
  await field(page, 'Code').fill(await server.codeFor(email));
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Orders')).toBeVisible();
});

test('an owner who deletes their account is told which businesses are in the way', async ({ server, shop, open }) => {
  await foundBusiness(server, { name: 'Flores Luna' }, shop.staff);
  await foundBusiness(server, { name: 'Café Mar' }, shop.staff);
  const page = await open(shop.staff, { path: 'settings' });
  await button(page, 'Delete account').click();
  await dialogButton(page, 'Delete account').click();
  await expect(shownError(page, 'First transfer or delete your businesses Flores Luna, Café Mar,')).toBeVisible();
});

test("on the pin step, the header's Back and the browser's lead to the form as it was", async ({ server, open }) => {
  const page = await open(await signIn(server));
  await button(page, /^Create/).click();
  await fillIn(page, {
    'Business name': 'Sol',
    Category: 'Bakery',
    Phone: '910000000',
    Address: 'Calle Mayor 1, Madrid',
    'Your name': 'Olga',
  });
  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await button(page, 'Continue').click();
    await expect(button(page, 'Confirm pin')).toBeVisible();
    await goBack();
    await expect(field(page, 'Business name')).toHaveValue('Sol');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await button(page, 'Back').click();
  await expect(dialogButton(page, 'Discard')).toBeVisible();
});
