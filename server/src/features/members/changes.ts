import type { Membership } from '@merchant-delivery/domain/members';
import type { Write } from '../../context';
import { eventFrame } from '../../live/broadcasts';
import { announceChange } from '../business/changes';

/** A rider is on two lists: the members and the riders. */
export async function announceMember(write: Write, { business_id, role }: Pick<Membership, 'business_id' | 'role'>): Promise<void> {
  await announceChange(write, business_id, 'members');
  if (role === 'rider') await announceChange(write, business_id, 'riders');
}

/** Tells the user on every socket that they have, as they may be working in another business. */
export function announceAccount({ emit }: Write, userId: string | null): void {
  if (userId !== null) emit({ toUser: userId, frame: eventFrame('account.changed', {}) });
}
