import { deliverError } from '@merchant-delivery/domain/delivery-flow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { EmptyNote } from '../components/EmptyNote';
import { InlineBanner } from '../components/InlineBanner';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { Pending } from '../components/Pending';
import { useJob, useJobSteps } from '../hooks/delivery/useRider';
import type { ScreenProps } from '../navigation/types';
import type { Job } from '../stores/riderStore';
import { releaseReasonText } from '../utils/deliveryWords';
import { DeliveredNote } from './delivery/DeliveredNote';
import { JobStop } from './delivery/JobStop';
import { ProofPanel } from './delivery/ProofPanel';
import { StepButton } from './delivery/StepButton';
import { PaymentLine } from './shared/PaymentLine';

function ConfirmButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  return <StepButton icon="check" label={t('rider.confirm')} ruleError={deliverError(job.order, job)} step={useJobSteps(job).deliver} />;
}

/** Asks before a delivery is recorded, and is its receipt afterwards. */
export default function ConfirmDeliveryScreen({ route, navigation }: ScreenProps<'ConfirmDelivery'>): ReactElement {
  const { t } = useTranslation();
  const { job, load, reload } = useJob(route.params.assignmentId);
  const back = { label: t('rider.backToDeliveries'), onPress: () => navigation.popTo('Tabs', { screen: 'RiderHome' }) };

  if (!job && load === 'fresh') return <EmptyNote icon="search-off" title={t('errors.not_found')} action={back} />;
  if (!job) return <Pending error={load === 'failed'} onRetry={reload} />;
  if (job.status === 'released') {
    return <EmptyNote icon="undo" title={t('errors.order_changed')} hint={releaseReasonText(job)} action={back} />;
  }

  const { order } = job;
  const isDelivered = job.status === 'delivered';
  return (
    <Page footer={isDelivered ? <ActionButton kind="main" {...back} /> : <ConfirmButton job={job} />}>
      {isDelivered && <DeliveredNote job={job} />}
      <Panel title={t('orders.named', { number: order.number })}>
        <JobStop isNext={!isDelivered} icon="place" caption={order.customer_name} address={order.address} />
        <PaymentLine order={order} />
        {!isDelivered && order.instructions !== null && <InlineBanner tone="accent" icon="sticky-note-2" text={order.instructions} />}
      </Panel>
      {job.status !== 'assigned' && <ProofPanel job={job} />}
    </Page>
  );
}
