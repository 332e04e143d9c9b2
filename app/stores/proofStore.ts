import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the device remembers of a photo that the server has not yet attached to its assignment. */
export interface KeptProof {
  assignmentId: string;
  orderId: string;
  orderNumber: number;
  photo: { id: string; bytes: number };
  /** Set once it is uploaded. */
  url: string | null;
}

export interface PendingProof extends KeptProof {
  /** An `uploaded` photo waits for its delivery, and an `unsent` one for Retry. */
  stage: 'sending' | 'uploaded' | 'unsent';
  /** Why it is unsent, where that is more than a bad line or a restart. */
  error?: string;
}

interface ProofState {
  /** By assignment. */
  proofs: Record<string, PendingProof>;
}

export const createProofStore = (): StoreApi<ProofState> => createStore<ProofState>(() => ({ proofs: {} }));
