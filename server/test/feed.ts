import type { Client } from './client';

/** Follows the customer app's feed to its present end. */
export async function readFeed(customerApp: Client, after = '', limit = 200) {
  const items = [];
  for (let next = after; ;) {
    const page = await customerApp.get(`/customer/events?after=${next}&limit=${limit}`);
    items.push(...page.items);
    next = page.next;
    if (page.items.length === 0) return { items, next };
  }
}
