import { isUnderway } from '@merchant-delivery/domain/order-flow';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderLines } from '../components/OrderLines';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useBusiness } from '../hooks/useBusiness';
import { useDeliveryQuestion } from '../hooks/useDispatch';
import { useAnsweredRing, useOrder } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/types';
import { OrderChatButtons } from './chat/OrderChatButtons';
import { CustomerPanel } from './order-detail/CustomerPanel';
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
  useAnsweredRing(route.params.orderId);

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t('orders.named', { number }) });
  }, [navigation, number, t]);

  if (!order) return <Pending failure={failure} onRetry={retry} />;

  // While the order is in the kitchen its items come first; afterwards, what has become of it.
  const isInKitchen = order.finished_at === null && (order.status === 'new' || order.status === 'accepted');
  const timeline = <TimelinePanel order={order} assignments={assignments} />;
  return (
    <Page footer={order.finished_at === null && <OrderActions order={order} onAssign={() => ask('assign')} />}>
      <StandingPanel order={order} />
      {!isInKitchen && timeline}
      <Panel title={t('orders.items')}>
        <OrderLines order={order} currency={currency} />
      </Panel>
      <OrderChatButtons order={order} />
      <CustomerPanel order={order} />
      {isInKitchen && timeline}
      {isUnderway(order) && <DeliveryPanel order={order} onAsk={ask} />}
      {question && <DeliveryDialogs order={order} question={question} onClose={() => ask(null)} />}
    </Page>
  );
}
