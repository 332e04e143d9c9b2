import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAlerts } from '../../hooks/device/useAlerts';
import { usePreferences } from '../../hooks/account/usePreferences';

/** Says what would keep new work from being noticed on this device. */
export function AlertBanners(): ReactElement {
  const { t } = useTranslation();
  const { permission, isSoundLocked, askPermission, trySound } = useAlerts();
  const { isSoundOn } = usePreferences();
  const allow = permission === 'undetermined' ? { label: t('alerts.allow'), onPress: askPermission } : undefined;
  return (
    <>
      {isSoundOn && isSoundLocked && (
        <InlineBanner
          isFullWidth
          tone="accent"
          icon="volume-off"
          text={t('alerts.soundLocked')}
          action={{ label: t('alerts.unlockSound'), onPress: trySound }}
        />
      )}
      {permission !== null && permission !== 'granted' && (
        <InlineBanner isFullWidth icon="notifications-off" text={t('alerts.noPermission')} action={allow} />
      )}
    </>
  );
}
