import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { useJob } from '../../hooks/delivery/useRider';
import { JobCard } from '../delivery/JobCard';
import { NextStepButton } from '../delivery/NextStepButton';

/** A rider's open job with its next step, beside its thread. */
export function JobPane({ assignmentId }: { assignmentId: string }): ReactElement | null {
  const { job } = useJob(assignmentId);
  if (!job) return null;
  return (
    <Page footer={<NextStepButton job={job} />}>
      <JobCard job={job} />
    </Page>
  );
}
