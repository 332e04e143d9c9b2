import type { PhotoFile } from './photoParts';

export function photoFileOf(blob: Blob, name = 'photo.jpg'): PhotoFile {
  const uri = URL.createObjectURL(blob);
  return {
    name,
    uri,
    bytes: blob.size,
    formPart: blob,
    read: async () => new Uint8Array(await blob.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export const jpegOf = (canvas: HTMLCanvasElement, quality: number): Promise<PhotoFile> =>
  new Promise((resolve, reject) => {
    canvas.toBlob(blob => (blob ? resolve(photoFileOf(blob)) : reject(new Error('The canvas gave no image'))), 'image/jpeg', quality);
  });
