import type { Order } from '@merchant-delivery/domain/orders';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useRef } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import { canShare, share } from '../../services/device/share';
import { TranslatedError } from '../../utils/errors';
import { useAction, type Action } from '../forms/useAction';

function useLink(orderId: string): () => Promise<string> {
  const { orders } = useWorkspace();
  // Kept, as Safari lets a page copy or share only straight after a tap: a second try then has nothing to wait for.
  const known = useRef<string>(null);
  return async () => (known.current ??= await orders.createLink(orderId));
}

/** Makes a sentence for the customer that ends in the link to their order page. */
export function useLinkInvitation({ id, number }: Order): () => Promise<string> {
  const link = useLink(id);
  return async () => t('chat.linkInvitation', { number, link: await link() });
}

/** Ways to hand the customer their order page. `share` is `null` where there is no share sheet. */
export function useOrderLink(order: Order): { copy: Action<[]>; share: Action<[]> | null } {
  const { toasts } = useWorkspace();
  const link = useLink(order.id);
  const invitation = useLinkInvitation(order);

  const copying = useAction(async () => {
    if (!(await setStringAsync(await link()))) throw new TranslatedError(t('chat.linkNotCopied'));
    toasts.show(t('chat.linkCopied'));
  });
  const sharing = useAction(async () => share(await invitation()));
  return { copy: copying, share: canShare ? sharing : null };
}
