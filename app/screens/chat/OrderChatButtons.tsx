import type { Order } from '@merchant-delivery/domain/orders';
import type { ReactElement } from 'react';

export function OrderChatButtons(_props: { order: Order }): ReactElement | null {
  return null;
}
