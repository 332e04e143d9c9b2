import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';

export const useHasOrderDraft = (): boolean => useStore(useWorkspace().counter.store, state => state.draft !== null);

export const useIsDraftRestored = (): boolean => useStore(useWorkspace().counter.store, state => state.isRestored);
