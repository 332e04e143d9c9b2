import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import type { ToastNote } from '../../services/alerts/ToastService';

export function useToast(): (text: string) => void {
  const { toasts } = useDevice();
  return text => toasts.show(text);
}

export function useShownToast(): { note: ToastNote | null; hide: () => void } {
  const { toasts } = useDevice();
  return { note: useStore(toasts.store, state => state.note), hide: () => toasts.hide() };
}
