import { useEffect, useRef, type RefObject } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';

/** When this device last heard that someone else changed the order, or without an id any order. */
export function useChangedElsewhereAt(orderId?: string): RefObject<number> {
  const { orders } = useWorkspace();
  const changedAt = useRef(0);
  useEffect(
    () =>
      orders.store.subscribe((state, before) => {
        const watched = orderId === undefined ? Object.values(before.orders) : [before.orders[orderId]];
        const isChanged = watched.some(old => old && (state.orders[old.id] ?? old).version !== old.version && !orders.isOwnChange(old));
        if (isChanged) changedAt.current = Date.now();
      }),
    [orders, orderId]
  );
  return changedAt;
}
