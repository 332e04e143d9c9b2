import { isClosedUndelivered, moveError } from '@merchant-delivery/domain/order-flow';
import type { Order, OrderStatus } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { StatusPill } from '../../components/StatusPill';
import { usePalette } from '../../hooks/display/usePalette';
import { handoverLines } from '../../utils/deliveryWords';
import { orderStatusLook } from '../../utils/orderStatusLook';
import { radius, space } from '../../utils/theme';
import { ProofPhoto } from '../delivery/ProofPhoto';
import { CancelButton } from './CancelButton';
import { DeliveryPin } from './DeliveryPin';
import { OrderStanding } from './OrderStanding';

const STEPS: readonly OrderStatus[] = ['new', 'accepted', 'ready', 'out_for_delivery', 'delivered'];

export function OrderProgress({ order, isCompact }: { order: Order; isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { brand, border } = usePalette();
  const status = isClosedUndelivered(order) ? 'not_delivered' : order.status;
  const reached = STEPS.findIndex(step => step === status);
  const reason = order.reject_reason ?? order.close_reason;
  const handover = order.assignment ? handoverLines(order.assignment) : [];
  const photoUrl = order.assignment?.proof_photo_url;
  const photo = photoUrl ? <ProofPhoto key={photoUrl} url={photoUrl} label={t('orderPage.proofPhoto')} isSmall={isCompact} /> : null;

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <View role="status" style={styles.texts}>
          <View style={[styles.row, styles.wrapping]}>
            <Text variant="titleMedium">{t('orders.named', { number: order.number })}</Text>
            <StatusPill {...orderStatusLook(order)} />
          </View>
          <OrderStanding order={order} />
          {handover.length > 0 && <Text numberOfLines={isCompact ? 2 : undefined}>{handover.join(' · ')}</Text>}
          {reason !== null && <Text numberOfLines={isCompact ? 2 : undefined}>{t('orders.reasonGiven', { reason })}</Text>}
        </View>
        {isCompact && photo}
      </View>
      {reached >= 0 && (
        <View aria-hidden style={styles.steps}>
          {STEPS.map((step, index) => (
            <View key={step} style={[styles.step, { backgroundColor: index <= reached ? brand : border }]} />
          ))}
        </View>
      )}
      {order.delivery_pin !== null && order.finished_at === null && <DeliveryPin pin={order.delivery_pin} />}
      {!isCompact && photo}
      <CancelButton isOffered={moveError(order, 'cancelled', 'customer') === null} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  texts: { flex: 1, gap: space.xs },
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, height: space.xs, borderRadius: radius.pill },
});
