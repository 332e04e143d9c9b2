import { phoneDigits } from '@merchant-delivery/domain/fields';
import { Linking } from 'react-native';
import { log } from './log';

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone.startsWith('+') ? '+' : ''}${phoneDigits(phone)}`).catch(log.warn);
}
