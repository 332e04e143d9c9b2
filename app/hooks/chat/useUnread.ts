import { useStore } from 'zustand';
import { useChannel } from '../../contexts/ServicesContext';
import { unreadTally } from '../../stores/threadStore';

export const useUnreadTotal = (): number => useStore(useChannel().chat.threads.store, state => unreadTally(state.threads).total);

export const useOrderUnread = (orderId: string): number =>
  useStore(useChannel().chat.threads.store, state => unreadTally(state.threads).byOrder.get(orderId) ?? 0);
