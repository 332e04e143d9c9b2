import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import { v5 as uuidOfName } from 'uuid';
import type { StorageLayout } from '../../repositories/StorageLayout';
import { logIfUnexpected } from '../../utils/errors';
import { createChatServices, type ChatServices } from '../chat/createChatServices';
import { Channel, type ChannelHost, type ChannelParts } from '../live/Channel';
import { OrderHistoryService } from '../orders/OrderHistoryService';
import { TrackedOrderService } from './TrackedOrderService';

/** The services of the order page. They know nothing of a session. */
export interface OrderVisit extends ChannelParts {
  tracked: TrackedOrderService;
  history: OrderHistoryService;
  chat: ChatServices;
  /** Connects, and returns the function that disconnects. */
  run(): () => void;
}

/** `earlyOrder` was fetched while the page's code loaded. It shows until the visit has fetched its own. */
export function createOrderVisit(host: ChannelHost, layout: StorageLayout, token: string, earlyOrder?: TrackedOrder): OrderVisit {
  // A hash, so that the device's storage does not give the link away.
  const storage = layout.ofOrderPage(uuidOfName(token, uuidOfName.URL));
  // A refused socket is followed up by the order's own service.
  const channel = new Channel(host, { token }, storage, () => {});
  const tracked = new TrackedOrderService(channel.parts);
  if (earlyOrder) tracked.store.setState({ order: earlyOrder, eta: earlyOrder });
  const history = new OrderHistoryService(channel.parts, 'customer');
  const chat = createChatServices(channel.parts, { id: null, role: 'customer' });

  function run(): () => void {
    const end = channel.run([tracked, history, ...chat.running]);
    const unsubscribe = tracked.store.subscribe(({ error }) => {
      if (error !== 'refused') return;
      end();
      storage.unsent.clear().catch(logIfUnexpected);
    });
    return () => {
      unsubscribe();
      end();
    };
  }

  return { ...channel.parts, tracked, history, chat, run };
}
