import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A device's `prepare`, for the helpers here. They stop its clock, so that a busy machine cannot stretch the time between two taps. */
export const withClock = (page: Page): Promise<void> => page.clock.install();

export const stopClock = async (page: Page): Promise<void> => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

/** Waits until the control takes taps. `down` is how far down it the point lies, from 0 to 1. */
export async function pointOn(control: Locator, down = 0.5): Promise<Point> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height * down };
}

/** A tap by coordinates, which unlike `click` waits for nothing. */
export async function tapAt(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.click(x, y);
  await page.clock.runFor(20);
}

/** Taps a point, and again 200 ms after `next` has come to lie under it. */
export async function doubleTap(page: Page, point: Point, next: Locator): Promise<void> {
  await stopClock(page);
  await tapAt(page, point);
  const isUnderPoint = async (): Promise<boolean> => {
    await page.clock.runFor(1);
    const boxes = await Promise.all((await next.all()).map(control => control.boundingBox()));
    return boxes.some(box => box && point.x >= box.x && point.x <= box.x + box.width && point.y >= box.y && point.y <= box.y + box.height);
  };
  await expect.poll(isUnderPoint).toBe(true);
  await page.clock.runFor(200);
  await tapAt(page, point);
  await page.clock.resume();
}

/** Returns once the control takes taps again, by when a stray tap would have had its effect. */
export const expectReady = (control: Locator): Promise<void> => control.click({ trial: true });
