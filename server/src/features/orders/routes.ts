import { historyEntrySchema } from '@merchant-delivery/domain/history';
import { ROLES, SHOP_ROLES } from '@merchant-delivery/domain/members';
import { orderLinkSchema, orderQuerySchema, orderSchema, orderWithAssignmentsSchema, quoteSchema } from '@merchant-delivery/domain/orders';
import { pageOf, pageQuerySchema } from '@merchant-delivery/domain/paging';
import {
  listedBusinessSchema,
  orderRequestSchema,
  placedOrderSchema,
  quoteRequestSchema,
  storefrontSchema,
  trackedOrderSchema,
} from '@merchant-delivery/domain/storefront';
import { route } from '../../http/route';
import { placeOrder } from './create';
import { customerHistory, shopHistory } from './history';
import { quoteOrder } from './pricing';
import { listOrders } from './search';
import { cancelOrder, linkToOrder, readOrder, trackOrder } from './service';
import { listBusinesses, storefrontOf } from './storefront';

export const orderRoutes = [
  route(
    'GET /orders',
    { summary: 'List or search the orders, newest first', allow: SHOP_ROLES, query: orderQuerySchema, answer: pageOf(orderSchema) },
    ({ context, caller, query }) => listOrders(context, caller, query)
  ),
  route(
    'GET /orders/:id',
    {
      summary: 'An order with its assignments; for a rider, one that they were assigned',
      allow: ROLES,
      answer: orderWithAssignmentsSchema,
    },
    ({ context, caller, id }) => readOrder(context, caller, id)
  ),
  route(
    'GET /orders/:id/history',
    { summary: "An order's history, oldest first", allow: SHOP_ROLES, query: pageQuerySchema, answer: pageOf(historyEntrySchema) },
    ({ context, caller, id, query }) => shopHistory(context, caller, id, query)
  ),
  route(
    'POST /orders/:id/link',
    { summary: 'Make an order link to hand to the customer', allow: SHOP_ROLES, answer: orderLinkSchema },
    ({ context, caller, id }) => linkToOrder(context, caller, id)
  ),

  route(
    'GET /customer/businesses',
    { summary: 'List the businesses', allow: ['customer_app'], query: pageQuerySchema, answer: pageOf(listedBusinessSchema) },
    ({ context, query }) => listBusinesses(context, query)
  ),
  route(
    'GET /customer/businesses/:id',
    { summary: 'A business with what it has for sale', allow: ['customer_app'], answer: storefrontSchema },
    ({ context, id }) => storefrontOf(context, id)
  ),
  route(
    'POST /customer/quotes',
    { summary: 'Price a basket', allow: ['customer_app'], body: quoteRequestSchema, answer: quoteSchema },
    ({ context, body }) => quoteOrder(context, body)
  ),
  route(
    'POST /customer/orders',
    { summary: 'Place an order', allow: ['customer_app'], body: orderRequestSchema, answer: placedOrderSchema, creates: true },
    ({ context, body }) => placeOrder(context, body)
  ),
  route('GET /customer/order', { summary: "The token's order", allow: ['customer'], answer: trackedOrderSchema }, ({ context, caller }) =>
    trackOrder(context, caller)
  ),
  route(
    'GET /customer/order/history',
    {
      summary: "The history of the token's order, oldest first",
      allow: ['customer'],
      query: pageQuerySchema,
      answer: pageOf(historyEntrySchema),
    },
    ({ context, caller, query }) => customerHistory(context, caller, query)
  ),
  route(
    'POST /customer/order/cancel',
    { summary: "Cancel the token's order while it is new", allow: ['customer'], answer: orderSchema },
    ({ context, caller }) => cancelOrder(context, caller)
  ),
];
