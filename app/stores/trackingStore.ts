import type { RiderLocation } from '@merchant-delivery/domain/riders';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface TrackingState {
  /** The last fix for each order that was followed. */
  locations: Record<string, RiderLocation>;
}

export const createTrackingStore = (): StoreApi<TrackingState> => createStore<TrackingState>(() => ({ locations: {} }));

export function withLocation(state: TrackingState, location: RiderLocation): TrackingState {
  const held = state.locations[location.order_id];
  return held && held.recorded_at > location.recorded_at ? state : { locations: { ...state.locations, [location.order_id]: location } };
}
