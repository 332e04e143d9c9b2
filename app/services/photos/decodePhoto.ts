import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { photoFileAt } from './photoFile';
import type { PhotoDecoder, PixelSize } from './photoParts';

async function render(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

export const decodePhoto: PhotoDecoder = async ({ uri }) => {
  const original = await render(uri);
  return {
    width: original.width,
    height: original.height,
    async encode(size, compress) {
      const resized = await render(original, size);
      try {
        return photoFileAt((await resized.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      } finally {
        resized.release();
      }
    },
    release: () => original.release(),
  };
};
