import type { Order } from '@merchant-delivery/domain/orders';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useRef } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import { canShare, share } from '../../services/device/share';
import { TranslatedError } from '../../utils/errors';
import { useAction, type Action } from '../forms/useAction';

/** Ways to hand the customer their order page. `share` is `null` where there is no share sheet. */
export function useOrderLink({ id, number }: Order): { copy: Action<[]>; share: Action<[]> | null } {
  const { orders, toasts } = useWorkspace();
  // Kept, as Safari lets a page copy or share only straight after a tap: a second try then has nothing to wait for.
  const known = useRef<string>(null);
  const link = async (): Promise<string> => (known.current ??= await orders.createLink(id));

  const copying = useAction(async () => {
    if (!(await setStringAsync(await link()))) throw new TranslatedError(t('chat.linkNotCopied'));
    toasts.show(t('chat.linkCopied'));
  });
  const sharing = useAction(async () => share(t('chat.linkInvitation', { number, link: await link() })));
  return { copy: copying, share: canShare ? sharing : null };
}
