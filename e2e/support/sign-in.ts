import { expect, type Page } from '@playwright/test';
import { button, field } from './controls';

export async function signInByCode(page: Page, email: string, readCode: () => Promise<string>): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await readCode());
  await button(page, 'Sign in').click();
}

/** From the Welcome screen to Orders. */
export async function createBusiness(page: Page, name = 'Panadería Sol'): Promise<void> {
  await button(page, /^Create Business/).click();
  await field(page, 'Business name').fill(name);
  await field(page, 'Category').fill('Bakery');
  await field(page, 'Phone').fill('+34 910 000 000');
  await field(page, 'Address').fill('Calle Mayor 1, Madrid, España');
  await field(page, 'Your name').fill('Olga');
  await button(page, 'Continue').click();
  await button(page, 'Confirm pin').click();
}

/** Gives the device somewhere to keep a passkey. */
export async function addAuthenticator(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasResidentKey: true, hasUserVerification: true, isUserVerified: true },
  });
}
