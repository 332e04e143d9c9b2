import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser that CHROMIUM_PATH names, else one on PATH. Without either, Playwright uses its own. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return process.env.CHROMIUM_PATH || NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
}

export default function installChromiumIfMissing(): void {
  if (findChromium()) return;
  console.log("No Chromium on PATH or in CHROMIUM_PATH: using Playwright's own, which is downloaded the first time.");
  execFileSync(process.execPath, [require.resolve('@playwright/test/cli'), 'install', '--only-shell', 'chromium'], { stdio: 'inherit' });
}
