// Takes the README's picture of the demo page: `npm run picture`.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../scripts/chromium';
import { startTestServer } from '../server/test/harness';
import { button, shown } from './support/controls';
import { DEMO_SERVER, openDemoPage } from './support/demo-page';
import { openDevice, WEB_DIR } from './support/devices';
import { acceptAndAssign } from './support/main-job';

async function takePicture(): Promise<void> {
  const server = await startTestServer({ webDir: WEB_DIR, ...DEMO_SERVER });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const { page, shop, rider, customer, number } = await openDemoPage((caller, options) => openDevice(browser, caller, options), server);

  await button(customer, 'How long will it take?').click();
  await acceptAndAssign(shop, number);
  await button(rider, 'Picked Up').click();
  await button(shop, /^Chat with Customer/).click();
  await button(shop, 'Your order is on its way').click();
  await shown(shop, /^Read /).waitFor();
  await button(customer, 'Please ring the bell').click();
  await shown(customer, /^Read /)
    .nth(1)
    .waitFor();
  await button(shop, 'Back').click();
  await page.mouse.move(0, 0);

  await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toFile('docs/demo.png');
  await browser.close();
  await server.close();
}

void takePicture();
