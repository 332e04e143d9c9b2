import { isAtTheDoor } from '@merchant-delivery/domain/door';
import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { isStuckOnPin } from '../../utils/evidenceWords';
import { DoorWait } from '../delivery/DoorWait';

/** What is happening at the customer's door. */
export function DoorStatus({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();

  if (order.finished_at !== null) return null;
  return (
    <>
      {isAtTheDoor(order.assignment) && <DoorWait since={order.assignment.arrived_at} />}
      {isStuckOnPin(order) && <InlineBanner tone="danger" icon="pin" text={t('pin.lockedHint')} />}
      {order.require_pin && !order.pin_locked && <InlineBanner tone="neutral" icon="pin" text={t('pin.needed')} />}
    </>
  );
}
