import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { MutedText } from '../../components/MutedText';
import { OrderLines } from '../../components/OrderLines';
import { Panel } from '../../components/Panel';
import { dial } from '../../utils/links';

export function OrderContents({ order }: { order: TrackedOrder }): ReactElement {
  const { t } = useTranslation();
  const { name, phone, currency } = order.business;
  return (
    <>
      <Panel title={t('orders.items')}>
        <OrderLines order={order} currency={currency} />
        {order.payment !== null && <MutedText>{t('amend.payment', { payment: t(`payment.kinds.${order.payment}`) })}</MutedText>}
      </Panel>
      <Panel isFlush>
        <ListRow icon="place" title={order.address} detail={order.instructions ?? undefined} />
        <ListRow icon="call" title={name} detail={phone} onPress={() => dial(phone)} />
      </Panel>
    </>
  );
}
