import { found } from '../errors';
import type { Queries } from './database';

/** Take it before a business's lock. */
export async function lockUser(tx: Queries, userId: string): Promise<{ email: string }> {
  return found(await tx.selectFrom('users').select('email').where('id', '=', userId).forNoKeyUpdate().executeTakeFirst());
}
