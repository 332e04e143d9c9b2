import type { Account } from '@merchant-delivery/domain/accounts';
import type { Membership } from '@merchant-delivery/domain/members';
import type { AppConfig } from '@merchant-delivery/domain/platform';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccessChange } from './accessChanges';

export interface Session extends Account {
  token: string;
  membershipId: string | null;
}

interface SessionState {
  isRestoring: boolean;
  session: Session | null;
  config: AppConfig | null;
  /** Whether the last call outside a membership went unanswered. Inside one, the socket tells. */
  isUnreachable: boolean;
  accessChanges: AccessChange[];
}

export const createSessionStore = (): StoreApi<SessionState> =>
  createStore<SessionState>(() => ({ isRestoring: true, session: null, config: null, isUnreachable: false, accessChanges: [] }));

export const membershipInUse = ({ session }: SessionState): Membership | null =>
  session?.memberships.find(membership => membership.id === session.membershipId) ?? null;

/** Changes whenever the app must start afresh: at sign-in, at sign-out, and with another membership or role. */
export function viewerKey(state: SessionState): string {
  const membership = membershipInUse(state);
  return [state.session?.user.id, membership?.id, membership?.role].join();
}
