import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { photoFileAt } from './photoFile';
import type { PhotoFile, PhotoPicker } from './photoParts';

// By default iOS hands over a gallery photo as it is stored, which may be a RAW or HDR format that cannot be compressed here.
const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The picker hands over a copy in the app's cache, so discarding it never touches the gallery. */
function fileOf({ assets }: ImagePickerResult): PhotoFile | null {
  const asset = assets?.[0];
  return asset ? photoFileAt(asset.uri, asset.fileName ?? undefined) : null;
}

export const photoPicker: PhotoPicker = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,
  pick: async source => fileOf(await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(OPTIONS)),
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? fileOf(result) : null;
  },
};
