import type { ShopTopic } from '@merchant-delivery/domain/events';
import type { LiveSocket } from './LiveSocket';

/** `orders` stands for any new or changed order. */
export type ChangeTopic = ShopTopic | 'orders';

const PAUSE_MS = 250;

/**
 * Calls `refetch` when one of the topics changes on the server, until the returned function is called. The first change is
 * fetched at once. Changes that come during a fetch, or just after it, share the next one. `refetch` must not reject.
 */
export function followChanges(live: Pick<LiveSocket, 'on'>, topics: readonly ChangeTopic[], refetch: () => Promise<unknown>): () => void {
  let isBusy = false;
  let isDue = false;

  async function onChange(topic: ChangeTopic): Promise<void> {
    isDue ||= topics.includes(topic);
    if (isBusy) return;
    isBusy = true;
    while (isDue) {
      isDue = false;
      await refetch();
      await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
    }
    isBusy = false;
  }

  const unsubscribes = [
    live.on('shop.changed', ({ topic }) => void onChange(topic)),
    live.on('order.new', () => void onChange('orders')),
    live.on('order.updated', () => void onChange('orders')),
  ];
  return () => {
    isDue = false;
    unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}
