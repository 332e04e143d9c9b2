import type { Membership } from '@merchant-delivery/domain/members';
import { useDevice } from '../../contexts/ServicesContext';
import type { AccountService } from '../../services/session/AccountService';

interface AccountControls {
  account: AccountService;
  switchTo: (membership: Membership) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useAccount(): AccountControls {
  const { account, session } = useDevice();
  return { account, switchTo: membership => session.enter(membership), signOut: () => session.signOut() };
}
