import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOffline } from '../../hooks/useConnection';
import { useAvailability } from '../../hooks/useRider';

export function AvailabilityPanel({ isAvailable, isDelivering }: { isAvailable: boolean; isDelivering: boolean }): ReactElement {
  const { t } = useTranslation();
  const { access, change, askAccess } = useAvailability();
  const isOffline = useIsOffline();
  const [hasTried, setHasTried] = useState(false);
  const isLocationMissed = access !== null && access !== 'granted' && (hasTried || isAvailable || isDelivering);

  return (
    <>
      <Panel isFlush>
        <SwitchRow
          title={t('rider.available')}
          detail={isDelivering && access === 'granted' ? t('rider.sharing') : t('rider.sharingHint')}
          isOn={isAvailable}
          isDisabled={isOffline || change.isRunning}
          onChange={isOn => void change.run(isOn).then(() => setHasTried(isOn))}
        />
      </Panel>
      {isLocationMissed && (
        <Notice
          tone="danger"
          icon="location-off"
          text={t(`rider.location.${access}`)}
          action={isAvailable || isDelivering ? { label: t('alerts.allow'), onPress: askAccess.run } : undefined}
        />
      )}
    </>
  );
}
