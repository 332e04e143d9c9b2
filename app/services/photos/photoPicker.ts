import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { photoFileAt } from './photoFile';
import type { PhotoFile, PhotoPicker } from './photoParts';

/** The picker hands over a copy in the app's cache, so discarding it never touches the gallery. */
function fileOf({ assets }: ImagePickerResult): PhotoFile | null {
  const asset = assets?.[0];
  return asset ? photoFileAt(asset.uri, asset.fileName ?? undefined) : null;
}

export const photoPicker: PhotoPicker = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,
  pick: async source => fileOf(await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' })),
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? fileOf(result) : null;
  },
};
