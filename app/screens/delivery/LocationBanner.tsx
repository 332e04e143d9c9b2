import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAvailability, useSharingStatus } from '../../hooks/delivery/useAvailability';

/** Says what keeps the rider from being located, when they can do something about it. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { access, askAccess, openSettings } = useAvailability();
  const sharing = useSharingStatus();

  if (access !== null && access !== 'granted') {
    const allow = access === 'undetermined' && { label: t('alerts.allow'), onPress: askAccess.run };
    const settings = access === 'denied' && openSettings && { label: t('rider.openSettings'), onPress: openSettings.run };
    return <InlineBanner tone="danger" icon="location-off" text={t(`rider.location.${access}`)} action={allow || settings || undefined} />;
  }
  if (sharing !== 'inaccurate' && sharing !== 'no_fix') return null;
  return <InlineBanner tone="warning" icon="location-off" text={t(`rider.sharingStatus.${sharing}`)} />;
}
