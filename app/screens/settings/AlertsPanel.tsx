import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/Switches';
import { useAlerts } from '../../hooks/device/useAlerts';
import { usePreferences } from '../../hooks/account/usePreferences';

export function AlertsPanel(): ReactElement {
  const { t } = useTranslation();
  const { areNotificationsOn, isSoundOn, change } = usePreferences();
  const { permission, askPermission, trySound } = useAlerts();

  function switchNotifications(isOn: boolean): void {
    change({ areNotificationsOn: isOn });
    if (isOn) askPermission();
  }

  function switchSound(isOn: boolean): void {
    change({ isSoundOn: isOn });
    if (isOn) trySound();
  }

  return (
    <Panel isFlush title={t('settings.alerts')}>
      <SwitchRow
        icon="notifications"
        title={t('settings.notifications')}
        detail={t(permission === 'denied' ? 'settings.notificationsBlocked' : 'settings.notificationsHint')}
        isOn={areNotificationsOn && permission === 'granted'}
        onChange={switchNotifications}
      />
      <SwitchRow icon="volume-up" title={t('settings.sound')} isOn={isSoundOn} onChange={switchSound} />
    </Panel>
  );
}
