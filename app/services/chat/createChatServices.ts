import type { Role } from '@merchant-delivery/domain/members';
import type { ChannelParts, LiveService } from '../live/Channel';

export interface ChatServices {
  running: LiveService[];
}

export function createChatServices(_parts: ChannelParts, _viewer: { id: string; role: Role | 'customer' }): ChatServices {
  return { running: [] };
}
