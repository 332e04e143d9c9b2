import type { Point } from '@merchant-delivery/domain/fields';
import { Linking } from 'react-native';
import { isAndroidDevice } from './deviceKind';
import { log } from './log';

/** Hands the place to the device's maps app. A `geo:` link lets an Android user choose theirs; Apple's link opens anywhere else. */
export function openDirections({ lat, lng }: Point): void {
  Linking.openURL(isAndroidDevice ? `geo:${lat},${lng}?q=${lat},${lng}` : `https://maps.apple.com/?daddr=${lat},${lng}`).catch(log.warn);
}
