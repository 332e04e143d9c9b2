import type { Membership } from '@merchant-delivery/domain/members';
import type { Queries } from '../../db/database';
import { digest } from '../../secrets';

/** By e-mail, so that deleting the account and signing up again does not lift it. Hashed, so that the table holds no address. */
const keyOf = (code: string, email: string): string => digest(`${code} ${email}`);

async function emailOf(tx: Queries, userId: string | null): Promise<string> {
  return (await tx.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst())?.email ?? '';
}

/** Keeps a removed member from using any code that is open now. Others can still use those codes. */
export async function barFromOpenInvites(tx: Queries, { business_id, user_id }: Membership): Promise<void> {
  const email = await emailOf(tx, user_id);
  const open = tx.selectFrom('invites').select(['code', 'expires_at']).where('business_id', '=', business_id).where('used_by', 'is', null);
  for (const { code, expires_at } of await open.execute()) {
    await tx
      .insertInto('barred_invites')
      .values({ key: keyOf(code, email), expires_at })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function isBarred(tx: Queries, code: string, userId: string): Promise<boolean> {
  const key = keyOf(code, await emailOf(tx, userId));
  return (await tx.selectFrom('barred_invites').select('key').where('key', '=', key).executeTakeFirst()) !== undefined;
}
