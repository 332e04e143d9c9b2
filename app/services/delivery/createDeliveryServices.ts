import type { Membership } from '@merchant-delivery/domain/members';
import type { OrderService } from '../orders/OrderService';
import type { ChannelParts, LiveService } from '../live/Channel';

export interface DeliveryServices {
  running: LiveService[];
}

export function createDeliveryServices(
  _parts: ChannelParts,
  _membership: Pick<Membership, 'id' | 'role'>,
  _orders: OrderService
): DeliveryServices {
  return { running: [] };
}
