import { expect, type Locator, type Page } from '@playwright/test';
import type { Shop } from '../../server/test/shop';
import { button, field, shown } from './controls';

export const toggle = (page: Page, name: string | RegExp): Locator => page.getByRole('switch', { name, exact: true });
export const choice = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
export const dialogButton = (page: Page, name: string): Locator => button(page.getByRole('dialog'), name);
export const shownError = (page: Page, text: string | RegExp): Locator => page.getByRole('alert').filter({ hasText: text });

export async function fillIn(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** Returns once the editor has closed. */
export async function save(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function deleteRecord(page: Page): Promise<void> {
  await button(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function addCategory(page: Page, name: string): Promise<void> {
  await button(page, 'New category').click();
  await field(page.getByRole('dialog'), 'Name').fill(name);
  await dialogButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Pixels from the middle of the map, where the shop is: in all, a square round it. */
export const SQUARE = [
  [-100, -100],
  [100, -100],
  [100, 100],
  [-100, 100],
];

export async function tapMap(page: Page, offsets: number[][]): Promise<void> {
  const map = page.locator('.leaflet-container').filter({ visible: true });
  await expect(map.getByRole('img', { name: 'Your shop' })).toBeVisible();
  const { width, height } = (await map.boundingBox())!;
  for (const [x, y] of offsets) await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
}

/** Picks a day of the month that the field is in, or of a later one. */
export async function pickDate(page: Page, label: string, date: string, monthsOn = 0): Promise<void> {
  const name = new Date(date).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await button(page, new RegExp(`^${label}, `)).click();
  for (let turn = 0; turn < monthsOn; turn++) await button(page, 'Next month').click();
  await page.getByRole('radio', { name }).click();
  await expect(button(page, 'Next month')).toBeHidden();
}

export const storefront = ({ target, business }: Pick<Shop, 'target' | 'business'>) =>
  target.customerApp.get(`/customer/businesses/${business.id}`);

export const expectText = (page: Page, text: string | RegExp): Promise<void> => expect(shown(page, text)).toBeVisible();

export async function chooseCurrency(page: Page, query: string, currency: string): Promise<void> {
  await button(page, /^Currency, /).click();
  await page.getByRole('searchbox', { name: 'Name or code' }).fill(query);
  await page.getByRole('radio', { name: new RegExp(`^${currency} `) }).click();
}
