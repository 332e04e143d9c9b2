import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAlerts } from '../../hooks/useAlerts';
import { usePreferences } from '../../hooks/usePreferences';

/** Says what would keep new work from being noticed on this device. */
export function AlertNotices(): ReactElement {
  const { t } = useTranslation();
  const { permission, isSoundLocked, askPermission, trySound } = useAlerts();
  const { isSoundOn } = usePreferences();
  const allow = permission === 'undetermined' ? { label: t('alerts.allow'), onPress: askPermission } : undefined;
  return (
    <>
      {isSoundOn && isSoundLocked && (
        <Notice
          isBanner
          tone="accent"
          icon="volume-off"
          text={t('alerts.soundLocked')}
          action={{ label: t('alerts.unlockSound'), onPress: trySound }}
        />
      )}
      {permission !== null && permission !== 'granted' && (
        <Notice isBanner icon="notifications-off" text={t('alerts.noPermission')} action={allow} />
      )}
    </>
  );
}
