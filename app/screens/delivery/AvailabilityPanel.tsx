import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/Switches';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useAvailability } from '../../hooks/delivery/useRider';
import { LocationBanner } from './LocationBanner';

export function AvailabilityPanel({ isAvailable, isDelivering }: { isAvailable: boolean; isDelivering?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { access, change } = useAvailability();
  const isOffline = useIsOffline();
  const [hasTried, setHasTried] = useState(false);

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
      {!isDelivering && (hasTried || isAvailable) && <LocationBanner />}
    </>
  );
}
