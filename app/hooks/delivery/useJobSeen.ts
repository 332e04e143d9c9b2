import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { Job } from '../../stores/riderStore';
import { logIfUnexpected } from '../../utils/errors';
import { useIsInFront, useIsOffline } from '../device/useConnection';

const RETRY_EVERY_MS = 5 * SECOND_MS;

/** Tells the shop that a new job is on the rider's screen. One that rings in a pocket, or behind another screen, is not. */
export function useJobSeen(job: Job | undefined): void {
  const { rider } = useWorkspace().delivery;
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isOffline = useIsOffline();
  const unseenId = job?.status === 'assigned' && job.seen_at === null ? job.id : null;

  useEffect(() => {
    if (unseenId === null || !isFocused || !isInFront || isOffline) return undefined;
    const tell = (): void => void rider.markSeen(unseenId).catch(logIfUnexpected);
    const timer = setInterval(tell, RETRY_EVERY_MS);
    tell();
    return () => clearInterval(timer);
  }, [rider, unseenId, isFocused, isInFront, isOffline]);
}
