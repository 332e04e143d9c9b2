import { isAtTheDoor } from '@merchant-delivery/domain/door';
import { isClosedUndelivered } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { MutedText } from '../../components/MutedText';
import { useNow } from '../../hooks/device/useServerTime';
import { useFormats } from '../../hooks/display/useFormats';
import { useTrackedOrder } from '../../hooks/orders/useTrackedOrder';

/** One sentence that tells the customer where the order stands, with the time that matters now. */
export function OrderStanding({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { eta_at, eta_expires_at } = useTrackedOrder().eta;
  const now = useNow(5 * SECOND_MS);

  function onTheWay(): string {
    if (order.assignment?.status !== 'picked_up') return t('orderPage.standing.held_up');
    if (eta_at === null || eta_expires_at === null || now >= Date.parse(eta_expires_at)) return t('orderPage.standing.out_for_delivery');
    // An estimate is whole minutes from its fix, and `now` may be a few seconds behind.
    const isLastMinute = Date.parse(eta_at) - now < 1.5 * MINUTE_MS;
    return isLastMinute ? t('orderPage.standing.arriving_now') : t('orderPage.standing.arriving', { time: moment(eta_at, now) });
  }

  function sentence(): string {
    const { status, ready_at, delivered_at, created_at } = order;
    if (isClosedUndelivered(order)) return t('orderPage.standing.not_delivered');
    if (status === 'out_for_delivery') return onTheWay();
    const time = (status === 'accepted' ? ready_at : delivered_at) ?? created_at;
    const isLate = status === 'accepted' && now > Date.parse(time);
    return t(`orderPage.standing.${isLate ? 'late' : status}`, { time: moment(time, now) });
  }

  if (isAtTheDoor(order.assignment)) return <Text variant="titleLarge">{t('door.riderOutside')}</Text>;
  return <MutedText>{sentence()}</MutedText>;
}
