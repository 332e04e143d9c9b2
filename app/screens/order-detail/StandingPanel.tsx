import { needsRider } from '@merchant-delivery/domain/order-flow';
import type { Order } from '@merchant-delivery/domain/orders';
import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '../../components/MutedText';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useServerTime';
import { memberNameOf } from '../../utils/deliveryWords';
import { orderStanding } from '../../utils/orderStanding';
import { space } from '../../utils/theme';

/** What the counter must know before anything else: where the order stands, and what the customer asked for. */
export function StandingPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const now = useNow(30 * SECOND_MS);
  const { status, finished_at, accepted_at, prep_minutes } = order;
  const reason = order.reject_reason ?? order.close_reason;
  const rider = order.assignment?.status === 'assigned' ? order.assignment : null;
  const isPreparing = status === 'accepted' && finished_at === null;
  const dueAt = isPreparing && accepted_at !== null ? Date.parse(accepted_at) + (prep_minutes ?? 0) * MINUTE_MS : null;

  return (
    <Panel>
      <View style={styles.row}>
        <StatusPill {...orderStanding(order)} />
        {needsRider(order) && <StatusPill tone="warning" label={t('orders.needsRider')} />}
        {rider && <StatusPill tone="neutral" label={t('delivery.assignedTo', { name: memberNameOf(rider.rider_name) })} />}
        <MutedText>
          {dueAt === null ? t('orders.placedAt', { time: moment(order.created_at, now) }) : t('orders.dueAt', { time: moment(dueAt, now) })}
        </MutedText>
      </View>
      {reason !== null && <Notice tone="neutral" text={t('orders.reasonGiven', { reason })} />}
      {order.instructions !== null && <Notice tone="accent" icon="sticky-note-2" text={order.instructions} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
