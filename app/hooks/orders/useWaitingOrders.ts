import { boardTabOf } from '@merchant-delivery/domain/order-flow';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../../contexts/ServicesContext';

/** The ids of the new orders, with the longest wait first. */
export const useWaitingOrders = (): string[] =>
  useStore(
    useWorkspace().orders.store,
    useShallow(state =>
      Object.values(state.orders)
        .filter(order => boardTabOf(order) === 'new')
        .sort((a, b) => a.number - b.number)
        .map(order => order.id)
    )
  );
