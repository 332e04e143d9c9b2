import { Directory, File, Paths } from 'expo-file-system';
import { photoFileAt } from './photoFile';
import type { PhotoStorage } from './photoParts';

// Not the cache, which the system clears when it likes. iOS moves the folder with each update, so no path is ever stored.
const root = (): Directory => new Directory(Paths.document, 'photos');

export function photoStorageOf(membershipId: string): PhotoStorage {
  const fileOf = (id: string): File => new File(root(), membershipId, `${id}.jpg`);
  return {
    async put(id, { uri }) {
      fileOf(id).parentDirectory.create({ intermediates: true, idempotent: true });
      new File(uri).copy(fileOf(id));
    },
    get: async id => (fileOf(id).exists ? photoFileAt(fileOf(id).uri) : null),
    async remove(id) {
      if (fileOf(id).exists) fileOf(id).delete();
    },
  };
}

export async function forgetPhotosOfAllBut(keptMembershipIds: string[]): Promise<void> {
  if (!root().exists) return;
  for (const folder of root().list()) if (!keptMembershipIds.includes(folder.name)) folder.delete();
}
