import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import type { Client } from '../../server/test/client';
import type { TestServer } from '../../server/test/harness';
import type { DeviceOptions } from './devices';

export const DEMO_SERVER = { demo: { pageDir: resolve('dist/demo-page') } };

/** The page, its three panes, and the number of the order that it places on opening. */
export async function openDemoPage(open: (caller: Client, options: DeviceOptions) => Promise<Page>, server: TestServer) {
  const page = await open(server.anonymous, { path: '/demo/', viewport: { width: 1280, height: 900 } });
  const status = await page.getByText(/placed order #\d+/).innerText();
  const [shop, rider, customer] = ['Shop', 'Rider', 'Customer'].map(title => page.frameLocator(`iframe[title=${title}]`));
  return { page, shop, rider, customer, number: Number(/#(\d+)/.exec(status)[1]) };
}
