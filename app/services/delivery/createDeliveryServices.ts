import type { Membership } from '@merchant-delivery/domain/members';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { OrderService } from '../orders/OrderService';
import { decodePhoto } from '../photos/decodePhoto';
import { photoPicker } from '../photos/photoPicker';
import { PhotoService } from '../photos/PhotoService';
import { photoShelfOf } from '../photos/photoShelf';

export interface DeliveryServices {
  photos: PhotoService;
  running: LiveService[];
}

export function createDeliveryServices(
  parts: ChannelParts,
  membership: Pick<Membership, 'id' | 'role'>,
  _orders: OrderService
): DeliveryServices {
  const photos = new PhotoService(parts.api, { picker: photoPicker, decode: decodePhoto, shelf: photoShelfOf(membership.id) });
  return { photos, running: [] };
}
