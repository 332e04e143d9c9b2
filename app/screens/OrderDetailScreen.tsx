import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderLines } from '../components/OrderLines';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useBusiness } from '../hooks/useBusiness';
import { useAnsweredRing, useOrder } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/types';
import { OrderChatButtons } from './chat/OrderChatButtons';
import { CustomerPanel } from './order-detail/CustomerPanel';
import { OrderActions } from './order-detail/OrderActions';
import { StandingPanel } from './order-detail/StandingPanel';

export default function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { order, failure, retry } = useOrder(route.params.orderId);
  const currency = useBusiness()?.currency;
  const number = order?.number;
  useAnsweredRing(route.params.orderId);

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t('orders.named', { number }) });
  }, [navigation, number, t]);

  if (!order) return <Pending failure={failure} onRetry={retry} />;
  return (
    <Page footer={order.finished_at === null && <OrderActions order={order} />}>
      <StandingPanel order={order} />
      <Panel title={t('orders.items')}>
        <OrderLines order={order} currency={currency} />
      </Panel>
      <OrderChatButtons order={order} />
      <CustomerPanel order={order} />
    </Page>
  );
}
