import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useHistoryEntries } from '../../hooks/orders/useHistoryEntries';
import { memberNameOf, releaseReasonText } from '../../utils/deliveryWords';
import { describeEntry } from '../../utils/historyWords';

/** Why the order has no rider any more. Only the history knows whether the rider or the shop ended it. */
export function DropoutBanner({ order, released }: { order: Order; released: Assignment }): ReactElement {
  const { t } = useTranslation();
  const entry = useHistoryEntries(order).entries?.find(entry => entry.kind === 'released' && entry.data.assignment_id === released.id);
  const what = entry ? describeEntry(entry, 'merchant').title : t('history.released', { rider: memberNameOf(released.rider_name) });
  return <InlineBanner tone="warning" icon="undo" text={`${what}. ${releaseReasonText(released)}`} />;
}
