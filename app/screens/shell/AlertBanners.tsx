import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { usePreferences } from '../../hooks/account/usePreferences';
import { useAlerts } from '../../hooks/device/useAlerts';
import { useScreenAwakeError } from '../../hooks/device/useScreenAwake';

/** Says what would keep new work from being noticed on this device. */
export function AlertBanners(): ReactElement {
  const { t } = useTranslation();
  const { permission, isSoundLocked, allowNotifications, trySound } = useAlerts();
  const { isSoundOn, change } = usePreferences();
  const screenError = useScreenAwakeError();
  const needsTapForSound = isSoundOn && isSoundLocked;
  const needsTapForScreen = screenError === 'refused';

  function turnSoundOn(): void {
    change({ isSoundOn: true });
    trySound();
  }

  // Any tap unlocks both. The button is there to be tapped, and to let the sound be heard.
  const unlock = { label: t('alerts.unlockSound'), onPress: () => needsTapForSound && trySound() };
  const soundText = t(needsTapForScreen ? 'alerts.soundAndScreenLocked' : 'alerts.soundLocked');
  const allow = allowNotifications && {
    label: t(permission === 'denied' ? 'alerts.openSettings' : 'alerts.allow'),
    onPress: allowNotifications,
  };
  return (
    <>
      {!isSoundOn && (
        <InlineBanner
          isFullWidth
          tone="warning"
          icon="volume-off"
          text={t('alerts.soundOff')}
          action={{ ...unlock, onPress: turnSoundOn }}
        />
      )}
      {(needsTapForSound || needsTapForScreen) && (
        <InlineBanner
          isFullWidth
          tone="accent"
          icon={needsTapForSound ? 'volume-off' : 'screen-lock-portrait'}
          text={needsTapForSound ? soundText : t('alerts.screenLocked')}
          action={unlock}
        />
      )}
      {screenError === 'unsupported' && <InlineBanner isFullWidth icon="screen-lock-portrait" text={t('alerts.screenUnsupported')} />}
      {permission !== null && permission !== 'granted' && (
        <InlineBanner
          isFullWidth
          icon="notifications-off"
          text={t(permission === 'unsupported' ? 'alerts.unsupported' : 'alerts.noPermission')}
          action={allow}
        />
      )}
    </>
  );
}
