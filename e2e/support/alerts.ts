import type { Page } from '@playwright/test';

/** Records what the page plays and shows, for the functions below. Pass it as a device's `prepare`. */
export async function listenForAlerts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const heard = (window.heard = { sounds: [], notifications: [] });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      // The app tries each sound too softly to be heard.
      const isAudible = this.volume > 0.01;
      return play.call(this).then(() => void (isAudible && heard.sounds.push(this)));
    };
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        heard.notifications.push(this);
      }
    };
  });
}

/** The sounds that have started, such as `order` and `message`, oldest first. */
export const soundsPlayed = (page: Page): Promise<string[]> =>
  page.evaluate(() => window.heard.sounds.map(sound => /(\w+)[.-]\w+\.wav$/.exec(sound.src)[1]));

export const isRinging = (page: Page): Promise<boolean> =>
  page.evaluate(() => window.heard.sounds.some(sound => sound.loop && !sound.paused));

export const notificationsShown = (page: Page): Promise<{ title: string; body: string }[]> =>
  page.evaluate(() => window.heard.notifications.map(({ title, body }) => ({ title, body })));

export const tapLastNotification = (page: Page): Promise<boolean> =>
  page.evaluate(() => window.heard.notifications.at(-1).dispatchEvent(new Event('click')));
