import { dialString } from '@merchant-delivery/domain/phones';
import { Linking } from 'react-native';
import { log } from './log';

export function dial(phone: string): void {
  Linking.openURL(`tel:${dialString(phone)}`).catch(log.warn);
}
