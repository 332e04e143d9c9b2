import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useAvailability } from '../../hooks/delivery/useRider';

/** Says why location is needed, while the app lacks it. Only the device's settings can undo a refusal. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { access, askAccess } = useAvailability();
  if (access === null || access === 'granted') return null;
  const allow = access === 'undetermined' ? { label: t('alerts.allow'), onPress: askAccess.run } : undefined;
  return <InlineBanner tone="danger" icon="location-off" text={t(`rider.location.${access}`)} action={allow} />;
}
