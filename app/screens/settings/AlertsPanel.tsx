import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/Switches';
import { useAlerts } from '../../hooks/device/useAlerts';
import { usePreferences } from '../../hooks/account/usePreferences';

const HINTS = {
  granted: 'settings.notificationsHint',
  undetermined: 'settings.notificationsHint',
  denied: 'settings.notificationsBlocked',
  unsupported: 'settings.notificationsUnsupported',
} as const;

export function AlertsPanel(): ReactElement {
  const { t } = useTranslation();
  const { areNotificationsOn, isSoundOn, change } = usePreferences();
  const { permission, allowNotifications, trySound } = useAlerts();

  function switchNotifications(isOn: boolean): void {
    change({ areNotificationsOn: isOn });
    if (isOn) allowNotifications?.();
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
        detail={t(HINTS[permission ?? 'undetermined'])}
        isOn={areNotificationsOn && permission === 'granted'}
        isDisabled={permission === 'unsupported'}
        onChange={switchNotifications}
      />
      <SwitchRow icon="volume-up" title={t('settings.sound')} isOn={isSoundOn} onChange={switchSound} />
    </Panel>
  );
}
