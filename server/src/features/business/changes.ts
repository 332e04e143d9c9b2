import type { ShopTopic } from '@merchant-delivery/domain/events';
import type { Write } from '../../context';
import { eventFor } from '../../live/broadcasts';

/** Tells owner and staff what to fetch again. */
export async function announceChange({ emit }: Write, businessId: string, topic: ShopTopic): Promise<void> {
  emit(eventFor([businessId], 'shop.changed', { topic }));
}
