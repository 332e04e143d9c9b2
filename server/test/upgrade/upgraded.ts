// For Jest alone.
import { storageOn } from '../suite';
import { restoreOldDatabase, startUpgraded, type Storage, type UpgradedServer } from './old-database';

export const oldStorageOn = async (engine: string): Promise<Storage> => restoreOldDatabase(await storageOn(engine));

/** One server for the enclosing block, on a database of 0.1.0 that it has just upgraded. */
export function upgradedServerOn(engine: string): UpgradedServer {
  const server = {} as UpgradedServer;
  beforeAll(async () => void Object.assign(server, await startUpgraded(await oldStorageOn(engine))));
  afterEach(() => expect(server.log.splice(0)).toEqual([]));
  afterAll(() => server.close());
  return server;
}
