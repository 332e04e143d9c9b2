import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order } from '@merchant-delivery/domain/orders';
import type { AssignableRider } from '@merchant-delivery/domain/riders';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import { errorText } from '../../utils/errors';

/** No event tells of a rider who goes Available. */
const RIDERS_EVERY_MS = 3 * SECOND_MS;

interface AssignableRiders {
  riders: AssignableRider[] | null;
  error: string | null;
}

export function useAssignableRiders(): AssignableRiders {
  const { dispatch } = useWorkspace().delivery;
  const [state, setState] = useState<AssignableRiders>({ riders: null, error: null });

  useEffect(() => {
    let isOpen = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function poll(): Promise<void> {
      await dispatch.riders().then(
        riders => setState({ riders, error: null }),
        error => setState(({ riders }) => ({ riders, error: errorText(error) }))
      );
      if (isOpen) timer = setTimeout(poll, RIDERS_EVERY_MS);
    }
    void poll();
    return () => {
      isOpen = false;
      clearTimeout(timer);
    };
  }, [dispatch]);

  return state;
}

interface RiderMoves {
  assign: (riderId: string) => Promise<void>;
  release: (assignment: Assignment, reason: string) => Promise<void>;
  confirm: () => Promise<void>;
}

export function useRiderMoves(order: Order): RiderMoves {
  const { dispatch } = useWorkspace().delivery;
  return {
    assign: riderId => dispatch.assign(order, riderId),
    release: (assignment, reason) => dispatch.release(assignment, reason),
    confirm: () => dispatch.confirm(order.id),
  };
}

export type DeliveryQuestion = 'assign' | 'release' | 'confirm' | 'close';

const deliveryStateOf = (order: Order | undefined): string => [order?.assignment?.id, order?.assignment?.status, order?.finished_at].join();

/** The sheet or dialog that is open. It is withdrawn when the delivery moves on, so that nobody answers for a rider they never saw. */
export function useDeliveryQuestion(orderId: string): [DeliveryQuestion | null, (question: DeliveryQuestion | null) => void] {
  const { orders, toasts } = useWorkspace();
  const [question, ask] = useState<DeliveryQuestion | null>(null);

  useEffect(() => {
    if (!question) return undefined;
    return orders.store.subscribe((state, before) => {
      if (deliveryStateOf(state.orders[orderId]) === deliveryStateOf(before.orders[orderId])) return;
      if (!orders.isOwnChange(before.orders[orderId])) toasts.show(t('errors.order_changed'));
      ask(null);
    });
  }, [orders, toasts, orderId, question]);

  return [question, ask];
}
