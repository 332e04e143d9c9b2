import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../components/DateField';
import { EmptyNote } from '../components/EmptyNote';
import { FieldRow } from '../components/FieldRow';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useMoney } from '../hooks/shop/useBusiness';
import { useRiderTotals } from '../hooks/shop/useReport';
import { memberNameOf } from '../utils/deliveryWords';
import { Loaded } from './shared/Loaded';

/** What each rider has to hand in for a day. */
export default function RiderTotalsScreen(): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [picked, setPicked] = useState<string | null>(null);

  return (
    <Page>
      <Loaded data={useRiderTotals(picked)}>
        {({ date, totals }) => (
          <>
            <FieldRow>
              <DateField label={t('payment.day')} date={date} onPick={setPicked} />
            </FieldRow>
            {totals.length === 0 ? (
              <EmptyNote icon="payments" title={t('payment.noDeliveries')} hint={t('payment.noDeliveriesHint')} />
            ) : (
              <Panel isFlush>
                {totals.map(({ rider_id, display_name, deliveries, cash, card }) => (
                  <ListRow
                    key={rider_id}
                    icon="delivery-dining"
                    detail={t('payment.sums', { cash: money(cash), card: money(card) })}
                    title={`${memberNameOf(display_name)} · ${t('payment.deliveries', { count: deliveries })}`}
                  />
                ))}
              </Panel>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
