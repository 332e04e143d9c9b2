import { log } from '../utils/log';

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON values in one folder of the device's storage. */
export class LocalRepository {
  private isSealed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string
  ) {}

  folder(name: string): LocalRepository {
    return new LocalRepository(this.storage, `${this.prefix}${name}/`);
  }

  /** A damaged value counts as none, so that it is fetched again and replaced. */
  async read<Value>(key: string): Promise<Value | null> {
    try {
      return JSON.parse((await this.storage.getItem(this.prefix + key)) ?? 'null') as Value | null;
    } catch {
      log.warn(`${key} could not be read from the device`);
      return null;
    }
  }

  /** Every value whose key starts with `keyPrefix`. With one key for each record, two browser tabs never undo each other's writes. */
  async readAll<Value>(keyPrefix: string): Promise<Value[]> {
    const values = await Promise.all((await this.keys()).filter(key => key.startsWith(keyPrefix)).map(key => this.read<Value>(key)));
    return values.filter(value => value !== null);
  }

  async write(key: string, value: unknown): Promise<void> {
    if (!this.isSealed) await this.storage.setItem(this.prefix + key, JSON.stringify(value));
  }

  async remove(...keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map(key => this.prefix + key));
  }

  /** Removes everything but the named folders. */
  async clear(keptFolders: readonly string[] = []): Promise<void> {
    await this.remove(...(await this.keys()).filter(key => !keptFolders.some(folder => key.startsWith(`${folder}/`))));
  }

  /** Takes no more writes, so that a late response cannot put back what signing out has wiped. */
  seal(): void {
    this.isSealed = true;
  }

  async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix)).map(key => key.slice(this.prefix.length));
  }
}
