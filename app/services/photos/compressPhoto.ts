import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@merchant-delivery/domain/photos';
import { t } from 'i18next';
import { TranslatedError } from '../../utils/errors';
import { formatOf, isCutOff } from './photoFormat';
import type { PhotoDecoder, PhotoFile, Picture, PixelSize } from './photoParts';

const MAX_SOURCE_MB = 50;
/** The first fits nearly every photo; the others are for foliage, gravel and noise. */
const QUALITIES = [0.7, 0.55, 0.4];
const EDGE_STEP = 0.75;

interface CompressedPhoto extends PixelSize {
  file: PhotoFile;
}

function fitted({ width, height }: PixelSize, longEdge: number): PixelSize {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function open(file: PhotoFile, decode: PhotoDecoder): Promise<Picture> {
  const { name } = file;
  if (file.bytes > MAX_SOURCE_MB * 1_000_000) throw new TranslatedError(t('photo.tooLarge', { name, limit: MAX_SOURCE_MB }));
  const bytes = await file.read();
  const format = formatOf(bytes);
  if (format === null) throw new TranslatedError(t('photo.notPhoto', { name }));
  if (format === 'SVG') throw new TranslatedError(t('photo.drawing', { name }));
  if (isCutOff(bytes, format)) throw new TranslatedError(t('photo.damaged', { name, format }));
  return decode(file).catch(() => {
    throw new TranslatedError(t(format === 'HEIC' || format === 'AVIF' ? 'photo.unreadable' : 'photo.damaged', { name, format }));
  });
}

/** An upright JPEG without metadata, never enlarged, that the server will take. A file that is no photo is refused by name. */
export async function compressPhoto(source: PhotoFile, decode: PhotoDecoder): Promise<CompressedPhoto> {
  const picture = await open(source, decode);
  try {
    for (let longEdge = MAX_PHOTO_EDGE_PX; ; longEdge *= EDGE_STEP) {
      const size = fitted(picture, longEdge);
      for (const quality of QUALITIES) {
        const file = await picture.encode(size, quality);
        if (file.bytes <= MAX_PHOTO_BYTES) return { ...size, file };
        file.discard();
      }
    }
  } finally {
    picture.release();
  }
}
