import type { Locator, Page } from '@playwright/test';
import { button } from './controls';

export const productTile = (page: Page, name: string): Locator => button(page, new RegExp(`^Add ${name},`));

/** The button at the foot of an order's card. */
export const cardAction = (page: Page, action: string, number: number): Locator => button(page, `${action}: order #${number}`);

/** What was last handed to the print dialog. */
export const printedPage = (page: Page): Locator => page.frameLocator('#printed-page').locator('body');
