import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ForegroundStore = StoreApi<{ isInFront: boolean }>;

export function watchForeground(): ForegroundStore {
  const store = createStore(() => ({ isInFront: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', state => store.setState({ isInFront: state === 'active' }));
  return store;
}
