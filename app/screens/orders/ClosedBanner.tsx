import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useBusiness } from '../../hooks/shop/useBusiness';

/** A Closed switch that was forgotten looks just like a quiet evening. */
export function ClosedBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useBusiness()?.is_closed ? (
    <InlineBanner isFullWidth tone="warning" icon="pause-circle-outline" text={t('orders.switchedClosed')} />
  ) : null;
}
