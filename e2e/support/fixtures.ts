import { test as base, expect, type Page } from '@playwright/test';
import type { Client } from '../../server/test/client';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/test/harness';
import { openShop, type Shop } from '../../server/test/shop';
import { openDevice, WEB_DIR, type DeviceOptions } from './devices';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** A real server of this test's own. */
  server: TestServer;
  /** An open shop on it, with two riders. */
  shop: Shop;
  /** One more device. An error in its page or console fails the test. */
  open: (caller: Client, options?: DeviceOptions) => Promise<Page>;
}

/** The browser itself logs each refused or cut request and each missing script, which many tests cause on purpose. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|\('application\/json'\) is not executable/;

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webDir: WEB_DIR, ...serverOptions });
    await use(server);
    await server.close();
  },
  shop: async ({ server }, use) => use(await openShop(server, { riders: 2 })),
  // Naming the server keeps it up until the devices are closed.
  open: async ({ browser, server: _server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use((caller, options) =>
      openDevice(browser, caller, {
        ...options,
        async prepare(page) {
          pages.push(page);
          page.on('pageerror', error => errors.push(error.stack ?? error.message));
          page.on('console', line => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && errors.push(line.text()));
          await options?.prepare?.(page);
        },
      })
    );
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },
});
