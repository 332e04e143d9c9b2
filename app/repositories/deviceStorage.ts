import AsyncStorage from '@react-native-async-storage/async-storage';
import { demoPane } from '../utils/host';
import { LocalRepository } from './LocalRepository';

/** The root of all that the app keeps on this device. Each pane of the demo page has its own. */
export const deviceStorage = new LocalRepository(AsyncStorage, `${demoPane ?? 'merchant-delivery'}/`);
