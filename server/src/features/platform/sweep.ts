import { sql } from 'kysely';
import { EVENTS_KEPT_MS } from '@merchant-delivery/domain/customer-events';
import { UNATTACHED_UPLOAD_LIFETIME_MS } from '@merchant-delivery/domain/photos';
import { HOUR_MS, isoTime } from '@merchant-delivery/domain/time';
import type { Context } from '../../context';
import { SESSION_IDLE_MS } from '../accounts/authenticate';
import { endOverduePhotos } from '../deliveries/proof';
import { UPLOAD_URL_PREFIX } from '../uploads/service';
import { DIAGNOSTICS_KEPT_MS } from './diagnostics';

const EXPIRING_TABLES = ['sign_in_codes', 'passkey_challenges', 'invites', 'barred_invites', 'attempts'] as const;

function deleteExpired(context: Context): Promise<void> {
  return context.write(async ({ tx, emit, now }) => {
    const ago = (ms: number): string => isoTime(now - ms);
    for (const table of EXPIRING_TABLES) await tx.deleteFrom(table).where('expires_at', '<=', ago(0)).execute();
    await tx.deleteFrom('diagnostics').where('day', '<', ago(DIAGNOSTICS_KEPT_MS)).execute();
    // An event is committed a moment after its time, so it is kept a little longer than a cursor lasts.
    await tx
      .deleteFrom('customer_events')
      .where('at', '<', ago(EVENTS_KEPT_MS + HOUR_MS))
      .execute();

    const tokens = [
      ...(await tx.deleteFrom('sessions').where('last_used_at', '<=', ago(SESSION_IDLE_MS)).returning('token_hash').execute()),
      ...(await tx.deleteFrom('order_tokens').where('expires_at', '<=', ago(0)).returning('token_hash').execute()),
    ];
    for (const { token_hash } of tokens) emit({ ended: 'tokenHash', id: token_hash });

    const productsShowingIt = tx
      .selectFrom('products')
      .select('id')
      .where('photo_url', '=', sql<string>`${sql.lit(UPLOAD_URL_PREFIX)} || uploads.id`);
    await tx
      .deleteFrom('uploads')
      .where('order_id', 'is', null)
      .where('created_at', '<=', ago(UNATTACHED_UPLOAD_LIFETIME_MS))
      .where(eb => eb.not(eb.exists(productsShowingIt)))
      .execute();
  });
}

/** Clears what has expired. No rule waits for this: each checks the time for itself. */
export async function sweep(context: Context): Promise<void> {
  await deleteExpired(context);
  await endOverduePhotos(context);
}
