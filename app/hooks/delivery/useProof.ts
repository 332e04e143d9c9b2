import type { PhotoSource } from '@merchant-delivery/domain/photos';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { PendingProof } from '../../stores/proofStore';
import type { Job } from '../../stores/riderStore';
import { useAction, type Action } from '../forms/useAction';

/** The photos that this device still has to bring to their assignments. */
export function usePendingProofs(): PendingProof[] {
  const proofs = useStore(useWorkspace().delivery.proofs.store, state => state.proofs);
  return useMemo(() => Object.values(proofs), [proofs]);
}

export function useProofTaking(job: Job): { proof: PendingProof | undefined; isPreparing: boolean; take: Action<[PhotoSource]> } {
  const { proofs } = useWorkspace().delivery;
  return {
    proof: useStore(proofs.store, state => state.proofs[job.id]),
    isPreparing: useStore(proofs.store, state => state.preparing.includes(job.id)),
    take: useAction((source: PhotoSource) => proofs.take(job, source), 'inline'),
  };
}

interface ProofSending {
  /** Missing while a job of an earlier day is being looked up. */
  job: Job | undefined;
  send: () => void;
  discard: () => Promise<void>;
}

export function useProofSending({ assignmentId }: PendingProof): ProofSending {
  const { proofs, rider } = useWorkspace().delivery;
  return {
    job: useStore(rider.store, state => state.jobs[assignmentId]),
    send: () => proofs.send(assignmentId),
    discard: () => proofs.discard(assignmentId),
  };
}
