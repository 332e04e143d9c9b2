import type { Order } from '@merchant-delivery/domain/orders';
import type { MapMarker } from '../../components/map/mapProps';
import { useBusiness } from '../shop/useBusiness';

/** The two ends of an order's trip, for a map. */
export function useOrderMarkers({ lat, lng, address }: Order): MapMarker[] {
  const business = useBusiness();
  const destination: MapMarker = { id: 'destination', kind: 'destination', point: { lat, lng }, label: address };
  if (!business) return [destination];
  return [{ id: 'store', kind: 'store', point: { lat: business.lat, lng: business.lng }, label: business.name }, destination];
}
