import type { Database, Queries } from '../../db/database';
import { newToken } from '../../secrets';

const NAME = 'customer_app_key';

export async function storedCustomerAppKey(queries: Queries): Promise<string | undefined> {
  return (await queries.selectFrom('secrets').select('value').where('name', '=', NAME).executeTakeFirst())?.value;
}

/** Made at the first start, and kept. Of several processes that start at once, the first one's stands. */
export function customerAppKey(database: Database): Promise<string> {
  return database.write(async ({ tx }) => {
    const stored = await storedCustomerAppKey(tx);
    if (stored) return stored;
    const value = newToken('customerApp');
    await tx.insertInto('secrets').values({ name: NAME, value }).execute();
    return value;
  });
}
