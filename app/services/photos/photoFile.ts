import { File } from 'expo-file-system';
import type { PhotoFile } from './photoParts';

export function photoFileAt(uri: string, name = 'photo.jpg'): PhotoFile {
  const file = new File(uri);
  return {
    name,
    uri,
    bytes: file.size,
    // React Native streams a part of this shape from disk.
    formPart: { uri, name, type: 'image/jpeg' } as unknown as Blob,
    read: () => file.bytes(),
    discard: () => file.exists && file.delete(),
  };
}
