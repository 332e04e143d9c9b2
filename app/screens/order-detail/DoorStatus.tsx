import { isAtTheDoor } from '@merchant-delivery/domain/door';
import type { Order } from '@merchant-delivery/domain/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { InlineBanner } from '../../components/InlineBanner';
import { isStuckOnPin } from '../../utils/evidenceWords';
import { DoorWait } from '../delivery/DoorWait';

/** What is happening at the customer's door or, once the order is finished, the way to its record. */
export function DoorStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  if (order.finished_at !== null) {
    return (
      <ActionButton
        icon="fact-check"
        label={t('screens.DeliveryRecord')}
        onPress={() => navigate('DeliveryRecord', { orderId: order.id })}
      />
    );
  }
  return (
    <>
      {isAtTheDoor(order.assignment) && <DoorWait since={order.assignment.arrived_at} />}
      {isStuckOnPin(order) && <InlineBanner tone="danger" icon="pin" text={t('pin.lockedHint')} />}
      {order.require_pin && !order.pin_locked && <InlineBanner tone="neutral" icon="pin" text={t('pin.needed')} />}
    </>
  );
}
