import { objectionToMove } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { useOrderMoves } from '../../hooks/useOrder';
import { DecisionButtons } from './DecisionButtons';

/** The buttons that follow the order's state. */
export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const move = useAction(useOrderMoves(order.id).transition);
  const isOffline = useIsOffline();

  if (!objectionToMove(order, 'accepted', 'shop')) return <DecisionButtons order={order} />;
  if (objectionToMove(order, 'ready', 'shop')) return null;
  return (
    <ActionButton
      kind="main"
      label={t('orders.markReady')}
      isDisabled={isOffline}
      isLoading={move.isRunning}
      onPress={() => move.run({ to: 'ready' })}
    />
  );
}
