import { isUnderway } from '@merchant-delivery/domain/order-flow';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderLines } from '../components/OrderLines';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useBusiness } from '../hooks/shop/useBusiness';
import { useDeliveryQuestion } from '../hooks/delivery/useDispatch';
import { useIsWide } from '../hooks/display/useIsWide';
import { useStopRinging, useOrder } from '../hooks/orders/useOrder';
import type { ScreenProps } from '../navigation/types';
import { space } from '../utils/theme';
import { AddressPanel } from './order-detail/AddressPanel';
import { DeliveryDialogs } from './order-detail/DeliveryDialogs';
import { DeliveryPanel } from './order-detail/DeliveryPanel';
import { OrderActions } from './order-detail/OrderActions';
import { StatusPanel } from './order-detail/StatusPanel';
import { TimelinePanel } from './order-detail/TimelinePanel';

export default function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { order, error, retry } = useOrder(route.params.orderId);
  const [question, ask] = useDeliveryQuestion(route.params.orderId);
  const currency = useBusiness()?.currency;
  const number = order?.number;
  const isWide = useIsWide();
  useStopRinging(route.params.orderId);

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t('orders.named', { number }) });
  }, [navigation, number, t]);

  if (!order) return <Pending error={error} onRetry={retry} />;

  // While the order is in the kitchen its items come first; afterwards, what has become of it.
  const isInKitchen = order.finished_at === null && (order.status === 'new' || order.status === 'accepted');
  const status = <StatusPanel order={order} />;
  const timeline = <TimelinePanel order={order} />;
  const items = (
    <Panel title={t('orders.items')}>
      <OrderLines order={order} currency={currency} />
    </Panel>
  );
  const address = <AddressPanel order={order} />;
  const deliveryPanel = isUnderway(order) && <DeliveryPanel order={order} onAsk={ask} />;

  return (
    <Page isBroad={isWide} footer={order.finished_at === null && <OrderActions order={order} onAssign={() => ask('assign')} />}>
      {isWide ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {status}
            {items}
            {!isInKitchen && address}
          </View>
          <View style={styles.column}>
            {isInKitchen && address}
            {timeline}
            {deliveryPanel}
          </View>
        </View>
      ) : (
        <>
          {status}
          {!isInKitchen && timeline}
          {items}
          {address}
          {isInKitchen && timeline}
          {deliveryPanel}
        </>
      )}
      {question && <DeliveryDialogs order={order} question={question} onClose={() => ask(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.md },
});
