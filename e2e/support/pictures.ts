// Pictures made on the spot, and the means to hand one to the app. Free of the test runner, so that benchmarks can use it too.
import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { button } from './controls';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const jpegFile = (buffer: Buffer, name = 'photo.jpg'): ChosenFile => ({ name, mimeType: 'image/jpeg', buffer });

function noise(width: number, height: number): Buffer {
  const bytes = Buffer.alloc(width * height * 3);
  for (let at = 0, state = 1; at < bytes.length; at++) bytes[at] = (state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 24;
  return bytes;
}

/** Every channel of every pixel at random, fully on or off: the worst that a JPEG encoder can meet. */
export const noisePicture = (width: number, height: number): Sharp =>
  sharp(
    noise(width, height).map(byte => (byte < 128 ? 0 : 255)),
    { raw: { width, height, channels: 3 } }
  );

/** Red above and blue below, under as much grain as a phone's sensor leaves. */
export function grainyPicture(width: number, height: number): Sharp {
  const pixels = noise(width, height).map((byte, at) => (byte >> 3) + (at % 3 === (at < width * height * 1.5 ? 0 : 2) ? 200 : 20));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const smallPhoto = async (width = 640): Promise<ChosenFile> => jpegFile(await grainyPicture(width, 480).jpeg().toBuffer());

/** 12 megapixels and over 5 MB, taken with the phone upright: stored on its side, with EXIF that says so. */
export async function phonePhoto(): Promise<ChosenFile> {
  const photo = grainyPicture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'A phone' } });
  return jpegFile(await photo.jpeg({ quality: 95 }).toBuffer());
}

export async function choosePhoto(page: Page, file: ChosenFile, buttonName = 'Take photo'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** Records each file that the page puts into a form, which a browser does not show its driver. Pass it as a device's `prepare`. */
export async function watchUploads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { append } = FormData.prototype;
    window.uploads = [];
    FormData.prototype.append = function (name, file) {
      window.uploads.push({ file, at: performance.now() });
      append.call(this, name, file);
    };
  });
}

/** Hands the app a file, and gives the bytes that it uploads for it. */
export async function uploadOf(page: Page, file: ChosenFile, buttonName?: string): Promise<Buffer> {
  const index = await page.evaluate(() => window.uploads.length);
  await choosePhoto(page, file, buttonName);
  await page.waitForFunction(index => window.uploads[index], index);
  const dataUrl = await page.evaluate(
    index =>
      new Promise<string>(resolve => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result));
        reader.readAsDataURL(window.uploads[index].file);
      }),
    index
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
