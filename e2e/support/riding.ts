import type { Locator, Page } from '@playwright/test';
import { STORE, type Delivery, type Shop } from '../../server/test/shop';
import { button, shown } from './controls';
import type { DeviceOptions } from './devices';

/** A device that may be located, and stands at the store. */
export const AT_THE_STORE: DeviceOptions = {
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: STORE.lat, longitude: STORE.lng, accuracy: 10 },
};

/** A device at the customer's door, or that many degrees north of it. */
export const atTheDoorOf = ({ order }: Delivery, degrees = 0): DeviceOptions => ({
  ...AT_THE_STORE,
  geolocation: { latitude: order.lat! + degrees, longitude: order.lng!, accuracy: 10 },
});

export const confirmationOf = (delivery: Delivery): DeviceOptions => ({
  ...atTheDoorOf(delivery),
  path: `deliveries/${delivery.assignment.id}`,
});

export const detailOf = ({ id }: Pick<Delivery, 'id'>): DeviceOptions => ({ path: `orders/${id}` });

export const recordedTime = (page: Page): Locator => shown(page, /^Delivered · /);

export const milestones = (page: Page): Locator => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

export const proofThumbnail = (page: Page, { order }: Delivery): Locator => button(page, `Photo of order #${order.number}`);

/** 0 until the picture inside has loaded. */
export const loadedWidth = (frame: Locator): Promise<number> => frame.evaluate(element => element.querySelector('img')?.naturalWidth ?? 0);

export const storedOrder = (shop: Shop, { id }: Pick<Delivery, 'id'>) => shop.owner.get(`/orders/${id}`);

/** Keeps every upload from leaving the device until the returned function is called. */
export async function holdUploads(page: Page): Promise<() => void> {
  let release = (): void => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route('**/uploads?*', route => released.then(() => route.fallback()));
  return release;
}

export async function slowUplink(page: Page, bytesPerSecond: number): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}
