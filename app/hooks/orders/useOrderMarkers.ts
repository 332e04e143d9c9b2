import { pointOf, type Order } from '@merchant-delivery/domain/orders';
import type { MapMarker } from '../../components/map/mapProps';
import { useBusiness } from '../shop/useBusiness';

/** The ends of an order's trip that are known, for a map. */
export function useOrderMarkers(order: Pick<Order, 'lat' | 'lng' | 'address'>): MapMarker[] {
  const business = useBusiness();
  const door = pointOf(order);
  const markers: MapMarker[] = [];
  if (business) markers.push({ id: 'store', kind: 'store', point: { lat: business.lat, lng: business.lng }, label: business.name });
  if (door) markers.push({ id: 'destination', kind: 'destination', point: door, label: order.address });
  return markers;
}
