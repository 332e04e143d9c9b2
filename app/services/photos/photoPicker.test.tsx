import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}));

test('the gallery is asked for a format that every decoder reads', async () => {
  expect(await photoPicker.pick('gallery')).toBeNull();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }));
});
