import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../device/useServerTime';
import { useFormats } from './useFormats';

/** Words a past time as "just now" or "5 min ago", and keeps that current. */
export function useAgo(): (instant: string) => string {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const now = useNow(5 * SECOND_MS);
  return instant => {
    const ms = now - Date.parse(instant);
    return ms < MINUTE_MS ? t('delivery.justNow') : t('delivery.ago', { duration: duration(ms) });
  };
}
