import { isUnderway } from '@merchant-delivery/domain/order-flow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderLines } from '../../components/OrderLines';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Pending } from '../../components/Pending';
import { useBusiness } from '../../hooks/shop/useBusiness';
import { useDeliveryQuestion } from '../../hooks/delivery/useDispatch';
import { useStopRinging, useOrder } from '../../hooks/orders/useOrder';
import { space } from '../../utils/theme';
import { NotesPanel } from '../notes/NotesPanel';
import { WhatToCollect } from '../shared/WhatToCollect';
import { AddressPanel } from './AddressPanel';
import { CounterButtons, SoldOutBanner } from './CounterButtons';
import { DeliveryDialogs } from './DeliveryDialogs';
import { DeliveryPanel } from './DeliveryPanel';
import { OrderActions } from './OrderActions';
import { StatusPanel } from './StatusPanel';
import { TimelinePanel } from './TimelinePanel';

interface OrderPaneProps {
  orderId: string;
  hasTwoColumns?: boolean;
}

/** An order as the shop works it, on its own screen or beside a list. Show it through `LazyOrderPane`. */
export default function OrderPane({ orderId, hasTwoColumns }: OrderPaneProps): ReactElement {
  const { t } = useTranslation();
  const { order, error, retry } = useOrder(orderId);
  const [question, ask] = useDeliveryQuestion(orderId);
  const currency = useBusiness()?.currency;
  useStopRinging(orderId);

  if (!order) return <Pending error={error} onRetry={retry} />;

  // While the order is in the kitchen its items come first; afterwards, what has become of it.
  const isInKitchen = order.finished_at === null && (order.status === 'new' || order.status === 'accepted');
  const status = <StatusPanel order={order} />;
  // It keeps one place in each layout, or a step by a colleague would close the note that is being typed.
  const notes = <NotesPanel order={order} />;
  const timeline = <TimelinePanel order={order} />;
  const items = (
    <Panel title={t('orders.items')}>
      <SoldOutBanner order={order} />
      <OrderLines order={order} currency={currency} />
      <WhatToCollect order={order} />
      <CounterButtons order={order} />
    </Panel>
  );
  const address = <AddressPanel order={order} />;
  const deliveryPanel = isUnderway(order) && <DeliveryPanel order={order} onAsk={ask} />;

  return (
    <Page isBroad={hasTwoColumns} footer={<OrderActions order={order} onAssign={() => ask('assign')} />}>
      {hasTwoColumns ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {status}
            {items}
            {!isInKitchen && address}
          </View>
          <View style={styles.column}>
            {isInKitchen && address}
            {notes}
            {timeline}
            {deliveryPanel}
          </View>
        </View>
      ) : (
        <>
          {status}
          {isInKitchen && items}
          {notes}
          {!isInKitchen && timeline}
          {!isInKitchen && items}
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
