import { extendedReadyAt } from '@merchant-delivery/domain/amendments';
import type { Order } from '@merchant-delivery/domain/orders';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useAction, type Action } from '../forms/useAction';

export function useTenMoreMinutes(order: Order): Action<[readyAt: string]> {
  const { counter, clock } = useWorkspace();
  return useAction((readyAt: string) => counter.amend(order, { ready_at: extendedReadyAt(readyAt, clock.now()) }));
}
