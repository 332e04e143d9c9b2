import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoadState } from './loadState';

export interface ReplicaState<Value> {
  value: Value | null;
  load: LoadState;
}

export const createReplicaStore = <Value>(): StoreApi<ReplicaState<Value>> =>
  createStore<ReplicaState<Value>>(() => ({ value: null, load: 'loading' }));
