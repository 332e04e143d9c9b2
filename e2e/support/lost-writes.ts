import type { Page } from '@playwright/test';
import type { Line } from './line';

/** The server gets the next write to `path`, and the connection is cut before it can answer. */
export async function loseReply(page: Page, line: Line, path: string): Promise<void> {
  let isLost = false;
  await page.route(`**${path}`, async route => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await line.cut();
    await route.fetch();
    await route.abort();
  });
}

/** Holds each write to `path` on the device. The returned function lets them go on, or loses them. */
export async function holdWrites(page: Page, path: string): Promise<(fate: 'send' | 'lose') => void> {
  let release = (_fate: 'send' | 'lose'): void => {};
  const released = new Promise<'send' | 'lose'>(resolve => (release = resolve));
  await page.route(`**${path}`, async route =>
    route.request().method() !== 'GET' && (await released) === 'lose' ? route.abort() : route.fallback()
  );
  return release;
}
