import type { RiderLocation } from '@merchant-delivery/domain/riders';
import { createTrackingStore, withLocation } from '../../stores/trackingStore';
import type { ChannelParts } from '../live/Channel';

/** Where an order's rider is, for as long as a screen shows it. */
export class TrackingService {
  readonly store = createTrackingStore();

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live'>) {}

  /** Follows the order's rider until the returned function is called. `onLoaded` tells that the server has been asked. */
  watch(orderId: string, onLoaded: () => void): () => void {
    const { api, live } = this.parts;
    let isWatched = true;
    const keep = (location: RiderLocation | null): void => {
      if (location?.order_id === orderId) this.store.setState(state => withLocation(state, location));
    };
    const load = (): void =>
      void api
        .get<{ location: RiderLocation | null }>(`/orders/${encodeURIComponent(orderId)}/location`)
        .then(
          ({ location }) => keep(location),
          error => live.refetchAfter(error, load, () => isWatched && load())
        )
        .then(onLoaded);
    const unsubscribes = [live.on('rider.location', keep), live.on('resync', load)];
    load();
    return () => {
      isWatched = false;
      unsubscribes.forEach(unsubscribe => unsubscribe());
    };
  }
}
