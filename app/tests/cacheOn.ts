import { LocalRepository } from '../repositories/LocalRepository';

/** A device's cache on a map, which a test can read, change and keep across a restart. */
export const cacheOn = disk =>
  new LocalRepository(
    {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      getAllKeys: async () => [...disk.keys()],
      multiRemove: async keys => keys.forEach(key => disk.delete(key)),
    },
    ''
  );
