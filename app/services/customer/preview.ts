import type { Page } from '@merchant-delivery/domain/paging';
import type { TrackedOrder } from '@merchant-delivery/domain/storefront';
import type { Message, Thread } from '@merchant-delivery/domain/threads';

/** What the order page fetched while its code was loading. It shows until the page has fetched its own. */
export interface Preview {
  order?: TrackedOrder;
  chat?: { thread: Thread; messages: Message[] };
}

/** Hands over each part as it arrives. It has no client, as it must run before any library has loaded. */
export async function fetchPreview(serverUrl: string, token: string, onPart: (preview: Preview) => void): Promise<void> {
  async function get<Answer>(path: string): Promise<Answer> {
    const response = await fetch(serverUrl + path, { headers: { authorization: `Bearer ${token}` } });
    // An error's body is read too, or the request would stay open.
    const body: unknown = await response.json();
    if (!response.ok) throw new Error(`${path} answered ${response.status}`);
    return body as Answer;
  }

  const order = await get<TrackedOrder>('/customer/order');
  onPart({ order });
  const path = `/threads/${order.thread_id}`;
  const [thread, { items }] = await Promise.all([get<Thread>(path), get<Page<Message>>(`${path}/messages`)]);
  onPart({ order, chat: { thread, messages: items } });
}
