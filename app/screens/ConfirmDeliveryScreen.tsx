import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { EmptyNote } from '../components/EmptyNote';
import { InlineBanner } from '../components/InlineBanner';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useJob, useRiderDay } from '../hooks/delivery/useRider';
import type { ScreenProps } from '../navigation/types';
import { whyJobEnded } from '../utils/deliveryWords';
import { ConfirmationPage } from './delivery/ConfirmationPage';
import { DeliveredNote } from './delivery/DeliveredNote';
import { JobStop } from './delivery/JobStop';
import { ProofPanel } from './delivery/ProofPanel';
import { RiderNotes } from './notes/RiderNotes';
import { DoorInstructions } from './shared/DoorInstructions';
import { WhatToCollect } from './shared/WhatToCollect';

/** Asks before a delivery is recorded, and is its receipt afterwards. */
export default function ConfirmDeliveryScreen({ route, navigation }: ScreenProps<'ConfirmDelivery'>): ReactElement {
  const { t } = useTranslation();
  const { job, load, reload } = useJob(route.params.assignmentId);
  const { takenAway } = useRiderDay();
  const back = { label: t('rider.backToDeliveries'), onPress: () => navigation.popTo('Tabs', { screen: 'RiderHome' }) };

  if (!job && load === 'fresh') return <EmptyNote icon="search-off" title={t('errors.not_found')} action={back} />;
  if (!job) return <Pending error={load === 'failed'} onRetry={reload} />;

  const { order } = job;
  const isOpen = isOpenAssignment(job);
  const stop = (
    <Panel title={t('orders.named', { number: order.number })}>
      <RiderNotes job={job} />
      <JobStop isNext={isOpen} icon="place" caption={order.customer_name} address={order.address} />
      {isOpen && <DoorInstructions order={order} asksForPin />}
      {job.status !== 'released' && <WhatToCollect order={order} />}
    </Panel>
  );

  if (isOpen) return <ConfirmationPage job={job}>{stop}</ConfirmationPage>;
  const releaseTitle = takenAway?.id === job.id ? t('errors.order_changed') : t('rider.takenAway', { number: order.number });
  return (
    <Page footer={<ActionButton kind="main" {...back} />}>
      {job.status === 'delivered' ? (
        <DeliveredNote job={job} />
      ) : (
        <InlineBanner tone="warning" icon="undo" text={`${releaseTitle}\n${whyJobEnded(job)}`} />
      )}
      {stop}
      <ProofPanel job={job} />
    </Page>
  );
}
