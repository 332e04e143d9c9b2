import { ApiError } from '@merchant-delivery/domain/errors';
import { checkRoom } from '../../db/check-room';
import type { Queries } from '../../db/database';
import { lockUser } from '../../db/lock-user';
import type { Settings } from '../../settings';
import { checkRoomOfUser } from './queries';

const isListed = (email: string, creators: string[]): boolean =>
  creators.some(creator => (creator.startsWith('@') ? email.endsWith(creator) : email === creator));

/** Locks the user, so that two creates at once are counted in turn. */
export async function checkMayCreateBusiness(tx: Queries, { BUSINESS_CREATORS }: Settings, userId: string): Promise<void> {
  const { email } = await lockUser(tx, userId);
  if (BUSINESS_CREATORS.length > 0 && !isListed(email, BUSINESS_CREATORS)) {
    throw new ApiError('forbidden', { message: "This server's operator has not allowed you to create a business" });
  }
  await checkRoom('businesses', tx.selectFrom('memberships').where('user_id', '=', userId).where('role', '=', 'owner'));
  await checkRoomOfUser(tx, userId);
}
