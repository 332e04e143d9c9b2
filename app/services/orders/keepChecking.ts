import { SECOND_MS } from '@merchant-delivery/domain/time';
import type { ServerClock } from '../live/ServerClock';
import type { OrderService } from './OrderService';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** For a rule about orders and the time: calls `check` when either has moved on, until the returned function is called. */
export function keepChecking(orders: OrderService, clock: ServerClock, check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const unsubscribes = [orders.store.subscribe(check), clock.store.subscribe(check)];
  return () => {
    clearInterval(timer);
    unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}
