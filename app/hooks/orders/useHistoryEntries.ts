import type { HistoryEntry } from '@merchant-delivery/domain/history';
import type { Order } from '@merchant-delivery/domain/orders';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useChannel } from '../../contexts/ServicesContext';
import { errorText } from '../../utils/errors';

interface OrderHistory {
  /** Oldest first. `null` until they have loaded once. */
  entries: HistoryEntry[] | null;
  /** Why the entries are missing, or lack the order's latest steps. They are fetched again by themselves. */
  error: string | null;
}

/** An order's history as the shop, the rider or the customer may read it. It follows the order that is passed in. */
export function useHistoryEntries(order: Order | null | undefined): OrderHistory {
  const { history, live } = useChannel();
  const held = useStore(history.store, state => (order ? state.histories[order.id] : undefined));
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (!order) return undefined;
    let isShown = true;
    const load = (): void =>
      void history.load(order).then(
        () => setError(null),
        error => {
          setError(errorText(error));
          live.refetchAfter(error, load, () => isShown && load());
        }
      );
    load();
    const unsubscribe = live.on('resync', load);
    return () => {
      isShown = false;
      unsubscribe();
    };
  }, [history, live, order]);

  return { entries: held?.entries ?? null, error: held?.version === order?.version ? null : error };
}
