import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useJobSteps } from '../../hooks/delivery/useRider';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useAction } from '../../hooks/forms/useAction';
import type { Job } from '../../stores/riderStore';
import { DoorWait } from './DoorWait';

/** The optional "I'm outside", and the wait that it starts. */
export function Arrival({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const arrive = useAction(useJobSteps(job).arrive);
  const isOffline = useIsOffline();

  if (job.arrived_at !== null) return <DoorWait since={job.arrived_at} hint={t('door.waitingHint')} />;
  return <ActionButton icon="doorbell" label={t('door.arrive')} isDisabled={isOffline} isLoading={arrive.isRunning} onPress={arrive.run} />;
}
