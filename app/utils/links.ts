import { dialString } from '@merchant-delivery/domain/phones';
import { Linking } from 'react-native';
import { log } from './log';

export function dial(phone: string): void {
  Linking.openURL(`tel:${dialString(phone)}`).catch(log.warn);
}

/** Opens the device's messaging app with the text filled in. Android looks for `?` before `body`, and iOS for `&`. */
export async function writeSms(phone: string, text: string): Promise<void> {
  const [number] = dialString(phone).split(',');
  await Linking.openURL(`sms:${number}?&body=${encodeURIComponent(text)}`);
}
