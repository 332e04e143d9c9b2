import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import { moveError } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { useAction } from '../../hooks/forms/useAction';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useOrderMoves } from '../../hooks/orders/useOrder';
import { space } from '../../utils/theme';
import { OrderButtonsArea } from '../shared/OrderButtonsArea';
import { DecisionButtons } from './DecisionButtons';

interface OrderActionsProps {
  order: Order;
  onAssign: () => void;
}

function StepButtons({ order, onAssign }: OrderActionsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const move = useAction(useOrderMoves(order.id).transition);
  const isOffline = useIsOffline();

  if (!moveError(order, 'accepted', 'shop')) return <DecisionButtons order={order} />;

  const isPreparing = !moveError(order, 'ready', 'shop');
  const riderStep: ActionButtonProps = isOpenAssignment(order.assignment)
    ? { icon: 'my-location', label: t('screens.LiveTracking'), onPress: () => navigate('LiveTracking', { orderId: order.id }) }
    : { icon: 'delivery-dining', label: t('delivery.assignRider'), isDisabled: isOffline, onPress: onAssign };
  return (
    <>
      <ActionButton kind={isPreparing ? 'outlined' : 'main'} {...riderStep} />
      {isPreparing && (
        <ActionButton
          kind="main"
          label={t('orders.markReady')}
          isDisabled={isOffline}
          isLoading={move.isRunning}
          onPress={() => move.run({ to: 'ready' })}
        />
      )}
    </>
  );
}

/** The buttons that follow the state of an unfinished order, with its next step as the dominant one. */
export function OrderActions(props: OrderActionsProps): ReactElement {
  return (
    <OrderButtonsArea orderId={props.order.id} style={styles.buttons}>
      <StepButtons {...props} />
    </OrderButtonsArea>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
