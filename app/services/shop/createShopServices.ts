import type { Membership } from '@merchant-delivery/domain/members';
import type { BusinessService } from '../business/BusinessService';
import type { SessionService } from '../session/SessionService';
import type { ChannelParts, LiveService } from '../live/Channel';

export interface ShopServices {
  running: LiveService[];
}

export function createShopServices(
  _parts: ChannelParts,
  _membership: Pick<Membership, 'id' | 'role'>,
  _business: BusinessService,
  _session: SessionService
): ShopServices {
  return { running: [] };
}
