import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { PhotoSource } from '../../services/photos/photoParts';
import type { PendingProof } from '../../stores/proofStore';
import type { Job } from '../../stores/riderStore';
import { logIfUnexpected } from '../../utils/errors';
import { useAction, type Action } from '../forms/useAction';

/** The photos that this device still has to bring to their assignments. */
export function usePendingProofs(): PendingProof[] {
  const proofs = useStore(useWorkspace().delivery.proofs.store, state => state.proofs);
  return useMemo(() => Object.values(proofs), [proofs]);
}

export function useProofTaking(job: Job): { proof: PendingProof | undefined; take: Action<[PhotoSource]> } {
  const { proofs } = useWorkspace().delivery;
  return {
    proof: useStore(proofs.store, state => state.proofs[job.id]),
    take: useAction((source: PhotoSource) => proofs.take(job, source), 'inline'),
  };
}

export function useProofSending(assignmentId: string): { retry: () => void; discard: () => void } {
  const { proofs } = useWorkspace().delivery;
  return { retry: () => void proofs.send(assignmentId), discard: () => void proofs.discard(assignmentId).catch(logIfUnexpected) };
}
