import type { Assignment } from '@merchant-delivery/domain/assignments';
import { pointOf, type Order } from '@merchant-delivery/domain/orders';
import { isLocationStale, metresBetween, type RiderLocation } from '@merchant-delivery/domain/riders';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import { useBusiness } from '../shop/useBusiness';
import { useNow } from '../device/useServerTime';

interface Tracking {
  location: RiderLocation | null;
  isStale: boolean;
  ageMs: number | null;
  /** In straight lines to the door; before the pickup, by way of the store. `null` too for an order without a point. */
  metresLeft: number | null;
}

export function useTracking(order: Order, assignment: Assignment): Tracking {
  const { tracking } = useWorkspace().delivery;
  const store = useBusiness();
  const now = useNow(SECOND_MS);
  const [isLoaded, setIsLoaded] = useState(false);
  const held = useStore(tracking.store, state => state.locations[order.id]);
  useEffect(() => tracking.watch(order.id, () => setIsLoaded(true)), [tracking, order.id]);

  // The order's last fix may be an earlier rider's.
  const location = held?.rider_id === assignment.rider_id && held.recorded_at >= assignment.assigned_at ? held : null;
  const via = assignment.status === 'assigned' ? store : null;
  const door = pointOf(order);
  return {
    location,
    isStale: isLoaded && isLocationStale(location?.recorded_at ?? assignment.assigned_at, now),
    ageMs: location && Math.max(0, now - Date.parse(location.recorded_at)),
    metresLeft: location && door && (via ? metresBetween(location, via) + metresBetween(via, door) : metresBetween(location, door)),
  };
}
