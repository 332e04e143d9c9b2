import { CacheRepository } from './CacheRepository';
import type { LocalRepository } from './LocalRepository';

/** What the device keeps for one membership or one order link. */
export interface ChannelStorage {
  cache: CacheRepository;
  /** Drafts, unsent messages and unsent photos. Every later release must read these, so a changed shape needs an upgrade on reading. */
  unsent: LocalRepository;
}

/** Release 0.1.0 kept its cache beside the unsent work. */
const FIRST_RELEASE_CACHE_KEY = /^[^/]+\/(orders|threads|rider|business|hours|checklist|products|categories|zones|promotions|members)$/;

/** Says where things are in the device's storage: caches under `cache/<version>/`, unsent work under `members/` and `order-pages/`. */
export class StorageLayout {
  private readonly caches: LocalRepository;
  private readonly members: LocalRepository;

  constructor(
    private readonly root: LocalRepository,
    private readonly cacheVersion: string
  ) {
    this.caches = root.folder('cache').folder(cacheVersion);
    this.members = root.folder('members');
  }

  ofMember(id: string): ChannelStorage {
    return { cache: new CacheRepository(this.caches.folder(id)), unsent: this.members.folder(id) };
  }

  ofOrderPage(id: string): ChannelStorage {
    return { cache: new CacheRepository(this.caches.folder(id)), unsent: this.root.folder('order-pages').folder(id) };
  }

  async dropOtherCacheVersions(): Promise<void> {
    await this.root.folder('cache').clear([this.cacheVersion]);
    await this.members.remove(...(await this.members.keys()).filter(key => FIRST_RELEASE_CACHE_KEY.test(key)));
  }

  /** How many drafts, messages and photos wait on this device. Each has a key of its own, in a folder for its kind. */
  async countUnsent(): Promise<number> {
    return (await this.members.keys()).filter(key => key.split('/').length > 2).length;
  }

  async forgetCaches(): Promise<void> {
    await Promise.all([this.dropOtherCacheVersions(), this.caches.clear()]);
  }

  async forgetMembersExcept(keptIds: readonly string[]): Promise<void> {
    await Promise.all([this.dropOtherCacheVersions(), this.caches.clear(keptIds), this.members.clear(keptIds)]);
  }
}
