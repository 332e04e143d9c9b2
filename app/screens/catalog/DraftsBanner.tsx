import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAction } from '../../hooks/forms/useAction';
import { useWaitingDrafts } from '../../hooks/shop/useCatalog';
import { useIsOffline } from '../../hooks/device/useConnection';

/** Belongs below a list: above, it would shift the rows under a finger that is going through their switches. */
export function DraftsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { drafts, retry } = useWaitingDrafts();
  const isOffline = useIsOffline();
  const retrying = useAction(retry);
  if (drafts.length === 0 && !retrying.isRunning) return null;
  return (
    <InlineBanner
      tone="warning"
      icon="cloud-off"
      text={retrying.isRunning ? t('catalog.sending') : t('catalog.unsent', { count: drafts.length })}
      action={{ label: t('common.retry'), isDisabled: isOffline, isLoading: retrying.isRunning, onPress: retrying.run }}
    />
  );
}
