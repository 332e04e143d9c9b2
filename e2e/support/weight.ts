// Free of the test runner, so that benchmarks can use it too.
import type { Locator, Page } from '@playwright/test';

/** The bytes on the wire, headers included, of a visit that is left to settle. */
export async function weighVisit(page: Page, path: string, ready: Locator): Promise<number> {
  await page.goto('about:blank');
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  let bytes = 0;
  network.on('Network.loadingFinished', ({ encodedDataLength }) => (bytes += encodedDataLength));
  await page.goto(path);
  await ready.waitFor();
  await page.waitForLoadState('networkidle');
  await network.detach();
  return bytes;
}
