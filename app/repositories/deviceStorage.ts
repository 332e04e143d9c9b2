import AsyncStorage from '@react-native-async-storage/async-storage';
import { demoPane } from '../utils/host';
// The bundler replaces this file with a hash of the source: see metro.config.js.
import cacheVersion from './cacheVersion.json';
import { LocalRepository } from './LocalRepository';
import { StorageLayout } from './StorageLayout';

/** The root of all that the app keeps on this device. Each pane of the demo page has its own. */
export const deviceStorage = new LocalRepository(AsyncStorage, `${demoPane ?? 'merchant-delivery'}/`);

export const storageLayout = new StorageLayout(deviceStorage, cacheVersion);
