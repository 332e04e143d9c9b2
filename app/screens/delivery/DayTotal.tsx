import { amountOf, centsOf } from '@merchant-delivery/domain/money';
import type { Payment } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useMoney } from '../../hooks/shop/useBusiness';
import type { Job } from '../../stores/riderStore';

/** What the rider collected on the day's jobs. Nothing where there was nothing to collect. */
export function DayTotal({ jobs }: { jobs: Job[] }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const centsPaidBy = (payment: Payment): number =>
    jobs.reduce((sum, { status, order }) => sum + (status === 'delivered' && order.payment === payment ? centsOf(order.total) : 0), 0);
  const [cash, card] = [centsPaidBy('cash'), centsPaidBy('card')];
  if (cash + card === 0) return null;
  return <ListRow icon="payments" title={t('payment.sums', { cash: money(amountOf(cash)), card: money(amountOf(card)) })} />;
}
