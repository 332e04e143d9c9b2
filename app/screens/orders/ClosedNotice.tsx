import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useBusiness } from '../../hooks/useBusiness';

/** A Closed switch that was forgotten looks just like a quiet evening. */
export function ClosedNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useBusiness()?.is_closed ? <Notice isBanner tone="warning" icon="pause-circle-outline" text={t('orders.switchedClosed')} /> : null;
}
