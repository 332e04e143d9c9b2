import { isUnderway } from '@merchant-delivery/domain/order-flow';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderLines } from '../components/OrderLines';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useBusiness } from '../hooks/useBusiness';
import { useDeliveryQuestion } from '../hooks/useDispatch';
import { useIsWide } from '../hooks/useIsWide';
import { useAnsweredRing, useOrder } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/types';
import { space } from '../utils/theme';
import { AddressPanel } from './order-detail/AddressPanel';
import { DeliveryDialogs } from './order-detail/DeliveryDialogs';
import { DeliveryPanel } from './order-detail/DeliveryPanel';
import { OrderActions } from './order-detail/OrderActions';
import { StandingPanel } from './order-detail/StandingPanel';
import { TimelinePanel } from './order-detail/TimelinePanel';

export default function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { order, assignments, failure, retry } = useOrder(route.params.orderId);
  const [question, ask] = useDeliveryQuestion(route.params.orderId);
  const currency = useBusiness()?.currency;
  const number = order?.number;
  const isWide = useIsWide();
  useAnsweredRing(route.params.orderId);

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t('orders.named', { number }) });
  }, [navigation, number, t]);

  if (!order) return <Pending failure={failure} onRetry={retry} />;

  // While the order is in the kitchen its items come first; afterwards, what has become of it.
  const isInKitchen = order.finished_at === null && (order.status === 'new' || order.status === 'accepted');
  const standing = <StandingPanel order={order} />;
  const timeline = <TimelinePanel order={order} assignments={assignments} />;
  const items = (
    <Panel title={t('orders.items')}>
      <OrderLines order={order} currency={currency} />
    </Panel>
  );
  const address = <AddressPanel order={order} />;
  const remedies = isUnderway(order) && <DeliveryPanel order={order} onAsk={ask} />;

  return (
    <Page isBroad={isWide} footer={order.finished_at === null && <OrderActions order={order} onAssign={() => ask('assign')} />}>
      {isWide ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {standing}
            {items}
            {!isInKitchen && address}
          </View>
          <View style={styles.column}>
            {isInKitchen && address}
            {timeline}
            {remedies}
          </View>
        </View>
      ) : (
        <>
          {standing}
          {!isInKitchen && timeline}
          {items}
          {address}
          {isInKitchen && timeline}
          {remedies}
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
