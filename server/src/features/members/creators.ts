import { ApiError } from '@merchant-delivery/domain/errors';
import type { Queries } from '../../db/database';
import { found } from '../../errors';
import type { Settings } from '../../settings';

const MAX_OWNED_BUSINESSES = 20;

const isListed = (email: string, creators: string[]): boolean =>
  creators.some(creator => (creator.startsWith('@') ? email.endsWith(creator) : email === creator));

/** Locks the user, so that two creates at once are counted in turn. */
export async function checkMayCreateBusiness(tx: Queries, { BUSINESS_CREATORS }: Settings, userId: string): Promise<void> {
  const { email } = found(await tx.selectFrom('users').select('email').where('id', '=', userId).forNoKeyUpdate().executeTakeFirst());
  if (BUSINESS_CREATORS.length > 0 && !isListed(email, BUSINESS_CREATORS)) {
    throw new ApiError('forbidden', { message: "This server's operator has not allowed you to create a business" });
  }
  const owned = await tx.selectFrom('memberships').select('id').where('user_id', '=', userId).where('role', '=', 'owner').execute();
  if (owned.length >= MAX_OWNED_BUSINESSES) {
    throw new ApiError('limit_reached', { message: `A user owns at most ${MAX_OWNED_BUSINESSES} businesses` });
  }
}
