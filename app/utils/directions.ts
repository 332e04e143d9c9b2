import { pointOf, type Order } from '@merchant-delivery/domain/orders';
import { Linking } from 'react-native';
import { isAndroidDevice } from './deviceKind';
import { log } from './log';

/**
 * Hands the place to the device's maps app: its point, or else its address. A `geo:` link lets an Android user choose their
 * app; Apple's link opens anywhere else.
 */
export function openDirections(place: Pick<Order, 'lat' | 'lng' | 'address'>): void {
  const point = pointOf(place);
  const target = point ? `${point.lat},${point.lng}` : encodeURIComponent(place.address);
  const link = isAndroidDevice ? `geo:${point ? target : '0,0'}?q=${target}` : `https://maps.apple.com/?daddr=${target}`;
  Linking.openURL(link).catch(log.warn);
}
