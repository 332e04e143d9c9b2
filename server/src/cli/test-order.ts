import { ApiError, type ErrorBody } from '@merchant-delivery/domain/errors';
import type { OrderRequest, PlacedOrder } from '@merchant-delivery/domain/storefront';
import { localUrl } from '../app';
import type { Queries } from '../db/database';
import { readBesideServer } from '../db/open';
import { sampleOrder } from '../demo/sample-order';
import { selectBusinesses } from '../features/business/queries';
import { readSettings, type Environment } from '../settings';
import { StartupError } from '../startup-error';
import { customerKeyFor } from './inspect';

/** The customer side is not shown a shop's zones, so an address inside one is worked out from the database. */
async function orderFor(queries: Queries, businessId?: string): Promise<OrderRequest> {
  const businesses = await selectBusinesses(queries).orderBy('position').execute();
  if (businesses.length === 0) throw new StartupError('There is no business yet. Create one in the app first.');
  const [chosen, ...others] = businesses.filter(({ id }) => !businessId || id === businessId.toLowerCase());
  if (!chosen || others.length > 0) {
    throw new StartupError(['Name one of these businesses by its id:', ...businesses.map(({ id, name }) => `  ${id}  ${name}`)].join('\n'));
  }
  return sampleOrder(queries, chosen.id).catch((error: unknown) => {
    throw error instanceof ApiError ? new StartupError(`${error.message}.`) : error;
  });
}

export async function placeTestOrder(environment: Environment, businessId?: string): Promise<void> {
  const settings = readSettings(environment);
  const order = await readBesideServer(settings, queries => orderFor(queries, businessId));
  const server = localUrl(settings.HOST, settings.PORT);
  const headers = { authorization: `Bearer ${await customerKeyFor(settings)}`, 'content-type': 'application/json' };
  const body = JSON.stringify({ ...order, customer_name: 'Test order' });
  const answer = await fetch(`${server}/customer/orders`, { method: 'POST', headers, body })
    .then(response => response.json() as Promise<PlacedOrder | ErrorBody>)
    .catch(() => {
      throw new StartupError(`No server answers at ${server}. Start it, and give this command the same HOST and PORT.`);
    });
  if ('error' in answer) {
    const { code, message } = answer.error;
    throw new StartupError(`The order was refused: ${code === 'unauthenticated' ? "CUSTOMER_APP_KEY is not the server's" : message}.`);
  }
  console.log(`Placed order #${answer.order.number}. The customer's page:\n${answer.link}`);
}
