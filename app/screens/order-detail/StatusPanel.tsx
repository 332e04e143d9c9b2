import { needsRider } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { MutedText } from '../../components/MutedText';
import { InlineBanner } from '../../components/InlineBanner';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../hooks/display/useFormats';
import { useNow } from '../../hooks/device/useServerTime';
import { memberNameOf, releaseReasonText } from '../../utils/deliveryWords';
import { deliveryFlagsOf } from '../../utils/evidenceWords';
import { dial } from '../../utils/links';
import { orderStatusLook } from '../../utils/orderStatusLook';
import { space } from '../../utils/theme';
import { OrderChatButtons } from '../chat/OrderChatButtons';
import { TenMoreButton } from './TenMoreButton';
import { UnseenJobBanner } from './UnseenJobBanner';
import { DoorStatus } from './DoorStatus';

/** What the counter must know before anything else: where the order stands, whose it is, and how to reach them. */
export function StatusPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const now = useNow(30 * SECOND_MS);
  const { status, finished_at, ready_at, assignment, customer_phone: phone } = order;
  const reason = order.reject_reason ?? order.close_reason;
  const rider = assignment?.status === 'assigned' ? assignment : null;
  const dropout = needsRider(order) && assignment?.status === 'released' ? assignment : null;
  const isPreparing = status === 'accepted' && finished_at === null;
  const dueAt = isPreparing ? ready_at : null;

  return (
    <Panel>
      <View style={styles.row}>
        <StatusPill {...orderStatusLook(order)} />
        {needsRider(order) && <StatusPill tone="warning" label={t('orders.needsRider')} />}
        {rider && <StatusPill tone="neutral" label={t('delivery.assignedTo', { name: memberNameOf(rider.rider_name) })} />}
        {deliveryFlagsOf(order).map(flag => (
          <StatusPill key={flag.label} {...flag} />
        ))}
        <MutedText>
          {dueAt === null ? t('orders.placedAt', { time: moment(order.created_at, now) }) : t('orders.dueAt', { time: moment(dueAt, now) })}
        </MutedText>
        {dueAt !== null && <TenMoreButton order={order} readyAt={dueAt} />}
      </View>
      {reason !== null && <InlineBanner tone="neutral" text={t('orders.reasonGiven', { reason })} />}
      {rider?.seen_at === null && <UnseenJobBanner assignment={rider} />}
      {dropout && (
        <InlineBanner
          tone="warning"
          icon="undo"
          text={`${t('delivery.releasedFrom', { name: memberNameOf(dropout.rider_name) })}. ${releaseReasonText(dropout)}`}
        />
      )}
      <DoorStatus order={order} />
      <View style={styles.customer}>
        <View style={styles.grow}>
          <Text variant="titleMedium">{order.customer_name}</Text>
          {phone !== null && <MutedText selectable>{phone}</MutedText>}
        </View>
        {phone !== null && <IconAction icon="call" label={t('orders.callCustomer')} onPress={() => dial(phone)} />}
      </View>
      {order.instructions !== null && <InlineBanner tone="accent" icon="sticky-note-2" text={order.instructions} />}
      <OrderChatButtons order={order} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  customer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
