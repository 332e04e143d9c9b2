import { CacheRepository } from '../repositories/CacheRepository';
import { LocalRepository } from '../repositories/LocalRepository';

/** A device's storage, which a test can read, change, fill up and keep across a restart. */
export class Disk extends Map {
  isFull = false;

  open() {
    const storage = {
      getItem: async key => this.get(key) ?? null,
      setItem: async (key, value) => this.put(key, value),
      getAllKeys: async () => [...this.keys()],
      multiRemove: async keys => keys.forEach(key => this.delete(key)),
    };
    return new LocalRepository(storage, '');
  }

  /** One channel's storage, with no folders, so that a test finds a value by its short key. */
  openChannel() {
    return { cache: new CacheRepository(this.open()), unsent: this.open() };
  }

  put(key, value) {
    if (this.isFull) throw new Error('The disk is full');
    this.set(key, value);
  }
}
