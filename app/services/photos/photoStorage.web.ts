import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { demoPane } from '../../utils/host';
import { photoFileOf } from './blobFile';
import type { PhotoStorage } from './photoParts';

const store = createStore(`${demoPane ?? 'merchant-delivery'}-photos`, 'photos');

export function photoStorageOf(membershipId: string): PhotoStorage {
  return {
    // Bytes, as a private window in Safari stores no blob.
    put: async (id, file) => set([membershipId, id], await file.read(), store),
    async get(id) {
      const bytes = await get<Uint8Array<ArrayBuffer>>([membershipId, id], store);
      return bytes ? photoFileOf(new Blob([bytes], { type: 'image/jpeg' })) : null;
    },
    remove: id => del([membershipId, id], store),
  };
}

export async function forgetPhotosOfAllBut(keptMembershipIds: string[]): Promise<void> {
  const gone = (await keys<[string, string]>(store)).filter(([membershipId]) => !keptMembershipIds.includes(membershipId));
  await delMany(gone, store);
}
