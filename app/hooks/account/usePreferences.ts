import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import type { Preferences } from '../../services/preferences/PreferenceService';
import { logIfUnexpected } from '../../utils/errors';

export function usePreferences(): Preferences & { change: (change: Partial<Preferences>) => void } {
  const { preferences } = useDevice();
  return { ...useStore(preferences.store), change: change => void preferences.change(change).catch(logIfUnexpected) };
}
