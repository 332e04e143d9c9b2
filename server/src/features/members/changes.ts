import type { Membership } from '@merchant-delivery/domain/members';
import type { Write } from '../../context';
import { announceChange } from '../business/changes';

/** A rider is on two lists: the members and the riders. */
export async function announceMember(write: Write, { business_id, role }: Pick<Membership, 'business_id' | 'role'>): Promise<void> {
  await announceChange(write, business_id, 'members');
  if (role === 'rider') await announceChange(write, business_id, 'riders');
}
