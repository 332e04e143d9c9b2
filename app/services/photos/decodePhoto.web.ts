// In a browser, expo-image-manipulator resamples pixel by pixel in JavaScript and makes a PNG on the way, with the screen frozen.
import { jpegOf } from './blobFile';
import type { PhotoDecoder } from './photoParts';

export const decodePhoto: PhotoDecoder = async ({ formPart }) => {
  const bitmap = await createImageBitmap(formPart);
  return {
    width: bitmap.width,
    height: bitmap.height,
    encode({ width, height }, quality) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      // JPEG has no transparency, and would show it as black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      return jpegOf(canvas, quality);
    },
    release: () => bitmap.close(),
  };
};
