import { v5 as uuidOfName } from 'uuid';
import type { LocalRepository } from '../../repositories/LocalRepository';
import { logIfUnexpected } from '../../utils/errors';
import { createChatServices, type ChatServices } from '../chat/createChatServices';
import { Channel, type ChannelHost, type ChannelParts } from '../live/Channel';
import { TrackedOrderService } from './TrackedOrderService';

/** The services of the order page. They know nothing of a session. */
export interface OrderVisit extends ChannelParts {
  tracked: TrackedOrderService;
  chat: ChatServices;
  /** Connects, and returns the function that disconnects. */
  run(): () => void;
}

export function createOrderVisit(host: ChannelHost, storage: LocalRepository, token: string): OrderVisit {
  // A hash, so that the device's storage does not give the link away.
  const cache = storage.folder('order-pages').folder(uuidOfName(token, uuidOfName.URL));
  // A refused socket is followed up by the order's own service.
  const channel = new Channel(host, { token }, cache, () => {});
  const tracked = new TrackedOrderService(channel.parts);
  const chat = createChatServices(channel.parts, { id: null, role: 'customer' });

  function run(): () => void {
    const end = channel.run([tracked, ...chat.running]);
    const unsubscribe = tracked.store.subscribe(({ error }) => {
      if (error !== 'refused') return;
      end();
      cache.clear().catch(logIfUnexpected);
    });
    return () => {
      unsubscribe();
      end();
    };
  }

  return { ...channel.parts, tracked, chat, run };
}
