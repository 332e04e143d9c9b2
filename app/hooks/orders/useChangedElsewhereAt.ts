import { useEffect, useRef, type RefObject } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';

/** When this device last heard that someone else changed the order, by its own clock. */
export function useChangedElsewhereAt(orderId: string): RefObject<number> {
  const { orders } = useWorkspace();
  const changedAt = useRef(0);
  useEffect(
    () =>
      orders.store.subscribe((state, before) => {
        const old = before.orders[orderId];
        if (old && state.orders[orderId]?.version !== old.version && !orders.isOwnChange(old)) changedAt.current = Date.now();
      }),
    [orders, orderId]
  );
  return changedAt;
}
