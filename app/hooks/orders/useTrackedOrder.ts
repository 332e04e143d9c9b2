import { useStore } from 'zustand';
import { useOrderVisit } from '../../contexts/OrderVisitProvider';
import type { TrackedOrderState } from '../../services/customer/TrackedOrderService';

export function useTrackedOrder(): TrackedOrderState & { retry: () => void; cancel: () => Promise<void> } {
  const { tracked } = useOrderVisit();
  return { ...useStore(tracked.store), retry: () => void tracked.load(), cancel: () => tracked.cancel() };
}
