// The businesses and their goods, as the customer app sees them.
import type { Business } from '@merchant-delivery/domain/business';
import { businessFor } from '@merchant-delivery/domain/business-views';
import { isOpenAt } from '@merchant-delivery/domain/opening';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import type { ListedBusiness, Storefront } from '@merchant-delivery/domain/storefront';
import type { Context } from '../../context';
import type { Queries } from '../../db/database';
import { pageBy } from '../../db/paging';
import { ReadyJson } from '../../http/route';
import { digest } from '../../secrets';
import { hoursOf, selectBusinesses, toBusiness } from '../business/queries';
import { businessOf } from '../business/service';
import { zonesOf } from '../business/zones';
import { categoriesOf } from '../catalog/categories';
import { productsJsonOf } from './products-json';

async function withHours(queries: Queries, business: Business, now: number): Promise<ListedBusiness> {
  const hours = await hoursOf(queries, business.id);
  return { ...businessFor('customer', business), hours, open_now: isOpenAt(business, hours, now) };
}

export async function listBusinesses({ reader, clock }: Context, page: PageQuery): Promise<Page<ListedBusiness>> {
  const { items, next } = await pageBy(selectBusinesses(reader), ['businesses.position', 'asc'], page, toBusiness);
  return { items: await Promise.all(items.map(business => withHours(reader, business, clock.now()))), next };
}

export async function storefrontOf(context: Context, businessId: string): Promise<ReadyJson> {
  const { reader, clock } = context;
  const rest: Omit<Storefront, 'products'> = {
    ...(await withHours(reader, await businessOf(context, { businessId }), clock.now())),
    categories: await categoriesOf(reader, businessId),
    zones: await zonesOf(reader, businessId),
  };
  const products = await productsJsonOf(reader, businessId);
  const start = `${JSON.stringify(rest).slice(0, -1)},"products":[`;
  return new ReadyJson(Buffer.concat([Buffer.from(start), products.bytes, Buffer.from(']}')]), digest(start + products.hash));
}
