// The feed from which the separate customer app hears of everything.
import { z } from 'zod';
import { idField, MAX_INTEGER, textField, timestampField, wholeNumberField } from './fields';
import { orderSchema } from './orders';
import { pageQuerySchema } from './paging';
import { messageSchema } from './threads';
import { DAY_MS } from './time';

export const EVENTS_KEPT_MS = 7 * DAY_MS;
const MAX_WAIT_SECONDS = 25;

/** The topics of `shop.changed` that show in a storefront. */
export const storefrontTopicSchema = z.enum(['business', 'hours', 'zones', 'catalog']);

const eventSchema = z.object({ id: z.string(), at: timestampField, business_id: idField });

export const customerEventSchema = z.discriminatedUnion('type', [
  eventSchema.extend({ type: z.literal('order.updated'), order_id: idField, data: orderSchema }),
  eventSchema.extend({ type: z.literal('message.new'), order_id: idField, data: messageSchema }),
  eventSchema.extend({ type: z.literal('business.changed'), order_id: z.null(), data: z.object({ topic: storefrontTopicSchema }) }),
]);
export type CustomerEvent = z.infer<typeof customerEventSchema>;

export const feedQuerySchema = z.object({
  after: textField(400).optional(),
  wait: wholeNumberField(0, MAX_INTEGER)
    .transform(seconds => Math.min(seconds, MAX_WAIT_SECONDS))
    .default(0),
  limit: pageQuerySchema.shape.limit,
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = z.object({ items: z.array(customerEventSchema), next: z.string() });
export type FeedPage = z.infer<typeof feedPageSchema>;
