// In a browser, expo-image-picker never answers when the chosen file is no image.
import { holdReload } from '../../utils/reloadHolds';
import { photoFileOf } from './blobFile';
import type { PhotoPicker } from './photoParts';

export const photoPicker: PhotoPicker = {
  // A file input opens the system's camera app, which needs no permission from the page.
  mayUseCamera: async () => true,
  pick: source =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
      if (source === 'camera') input.setAttribute('capture', 'environment');
      // While the camera is open, the page looks idle.
      const release = holdReload();
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        release();
        resolve(file ? photoFileOf(file, file.name) : null);
      };
      // Safari reports no choice made through an input that is not in the document.
      document.body.append(input);
      input.click();
    }),
  recover: async () => null,
};
