import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ShownPhoto {
  uri?: string;
  /** From 0 to 1, while the photo is being uploaded. */
  progress?: number;
}

interface PhotoState {
  shown: Record<string, ShownPhoto>;
  isCameraRefused: boolean;
}

export const createPhotoStore = (): StoreApi<PhotoState> => createStore<PhotoState>(() => ({ shown: {}, isCameraRefused: false }));

export const withShown = ({ shown }: PhotoState, id: string, change: ShownPhoto): Partial<PhotoState> => ({
  shown: { ...shown, [id]: { ...shown[id], ...change } },
});
