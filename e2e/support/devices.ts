// Free of the test runner, so that benchmarks and the picture script can use it too.
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { resolve } from 'node:path';
import type { Client } from '../../server/test/client';

export const WEB_DIR = resolve('dist/web');
const PHONE = { width: 390, height: 844 };
export const COMPUTER = { width: 1280, height: 800 };

export interface DeviceOptions extends BrowserContextOptions {
  /** Under /app/. */
  path?: string;
  /** Runs before the first load, for routes and clocks. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Passkeys need a host name, so the browser knows the server as localhost. */
export const originOf = (serverUrl: string): string => serverUrl.replace('127.0.0.1', 'localhost');

/** Opens the app in a browser context of its own, signed in as `caller` if that has a token. */
export async function openDevice(browser: Browser, caller: Client, { path = '', prepare, ...options }: DeviceOptions = {}): Promise<Page> {
  const origin = originOf(caller.url);
  const localStorage = caller.token ? [{ name: 'merchant-delivery/token', value: JSON.stringify(caller.token) }] : [];
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    serviceWorkers: 'block',
    baseURL: `${origin}/app/`,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
    // Naming any permission denies all the others, and a real browser gives the wake lock unasked.
    permissions: [...(options.permissions ?? ['notifications']), 'screen-wake-lock'],
  });
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  return page;
}

/** A headless page is always visible, so this tells it otherwise. */
export async function setInFront(page: Page, isInFront: boolean): Promise<void> {
  await page.evaluate(
    state => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInFront ? 'visible' : 'hidden'
  );
}
