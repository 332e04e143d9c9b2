import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useJobSteps } from '../../hooks/delivery/useRider';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useAction } from '../../hooks/forms/useAction';
import type { Job } from '../../stores/riderStore';

/** The optional "I'm outside", which starts the wait at the door. */
export function ArriveButton({ job, style }: { job: Job; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const arrive = useAction(useJobSteps(job).arrive);
  const isOffline = useIsOffline();
  return (
    <ActionButton
      icon="doorbell"
      label={t('door.arrive')}
      isDisabled={isOffline}
      isLoading={arrive.isRunning}
      onPress={arrive.run}
      style={style}
    />
  );
}
