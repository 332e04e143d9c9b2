import type { Order } from '@merchant-delivery/domain/orders';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/ServicesContext';
import { printRecord } from '../../services/print/printRecord';
import { recordOf, recordTimeIn, type DeliveryRecord } from '../../utils/deliveryRecord';
import { useFormats } from '../display/useFormats';
import { useHistoryEntries } from '../orders/useHistoryEntries';
import { useBusiness } from '../shop/useBusiness';

interface LoadedRecord {
  loaded: { record: DeliveryRecord; print: () => Promise<void> } | null;
  /** Why the history is missing, or lacks the latest steps. */
  error: string | null;
}

export function useDeliveryRecord(order: Order | undefined): LoadedRecord {
  const { api, clock } = useWorkspace();
  const { language } = useTranslation().i18n;
  const formats = useFormats();
  const business = useBusiness();
  const { entries, error } = useHistoryEntries(order);
  if (!order || !entries || !business) return { loaded: null, error };

  const instant = recordTimeIn(language, business.timezone);
  const record = recordOf(order, entries, business, { ...formats, instant });
  return { loaded: { record, print: () => printRecord(api, record, instant(clock.now())) }, error };
}
