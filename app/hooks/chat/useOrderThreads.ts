import type { Order } from '@merchant-delivery/domain/orders';
import type { Thread } from '@merchant-delivery/domain/threads';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useChannel } from '../../contexts/ServicesContext';
import { RequestError, logIfUnexpected } from '../../utils/errors';
import { useAction } from '../forms/useAction';

interface OrderThreads {
  threads: Thread[];
  /** Opens the thread with that rider, or with `null` the customer's. */
  open: (riderId: string | null) => void;
}

export function useOrderThreads({ id, assignment }: Order): OrderThreads {
  const service = useChannel().chat.threads;
  const { navigate } = useNavigation();
  const threads = useStore(
    service.store,
    useShallow(state => Object.values(state.threads).filter(thread => thread.order_id === id))
  );

  // A new rider brings a new thread.
  useEffect(() => {
    service.loadOfOrder(id).catch(logIfUnexpected);
    return service.pin(id);
  }, [service, id, assignment?.rider_id]);

  const opening = useAction(async (riderId: string | null) => {
    const isWanted = (thread: Thread): boolean => (riderId === null ? thread.kind === 'customer' : thread.rider_id === riderId);
    const thread = threads.find(isWanted) ?? (await service.loadOfOrder(id)).find(isWanted);
    if (!thread) throw new RequestError('not_found');
    navigate('Thread', { threadId: thread.id });
  });

  return { threads, open: riderId => void opening.run(riderId) };
}
