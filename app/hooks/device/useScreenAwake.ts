import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import type { ScreenAwakeError } from '../../services/device/ScreenAwakeService';

export function useScreenAwake(isWanted: boolean): void {
  const { screenAwake } = useDevice();
  useEffect(() => (isWanted ? screenAwake.hold() : undefined), [isWanted, screenAwake]);
}

export const useScreenAwakeError = (): ScreenAwakeError | null => useStore(useDevice().screenAwake.store, state => state.error);
