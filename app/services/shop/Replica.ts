import { afterFailedLoad } from '../../stores/loadState';
import { LatestRequest } from '../../stores/mergeResponse';
import { createReplicaStore } from '../../stores/replicaStore';
import { logIfUnexpected } from '../../utils/errors';
import type { ChannelParts, LiveService } from '../live/Channel';

export type ReplicaParts = Pick<ChannelParts, 'api' | 'live' | 'cache'>;

interface ReplicaSource<Value> {
  /** Its name in the device's cache. */
  key: string;
  fetch: () => Promise<Value>;
  /** Refetched on every connect, and not only while a screen watches it. */
  isKeptFresh?: boolean;
}

/** The app's copy of something on the server that no socket event announces. Once started, it is kept on the device too. */
export class Replica<Value> implements LiveService {
  readonly store = createReplicaStore<Value>();
  private readonly request = new LatestRequest();

  constructor(
    protected readonly parts: ReplicaParts,
    private readonly source: ReplicaSource<Value>
  ) {}

  get value(): Value | null {
    return this.store.getState().value;
  }

  async start(): Promise<void> {
    const { cache, live } = this.parts;
    const { key, isKeptFresh } = this.source;
    if (isKeptFresh) live.on('resync', () => void this.refresh());
    cache.mirror(key, this.store, ({ value }) => value);
    const cached = await cache.read<Value>(key);
    if (cached !== null && this.value === null) this.store.setState({ value: cached, load: 'cached' });
  }

  /** Refetches now and on every connect, until the returned function is called. */
  watch(): () => void {
    void this.refresh();
    return this.source.isKeptFresh ? () => {} : this.parts.live.on('resync', () => void this.refresh());
  }

  async refresh(): Promise<void> {
    if (this.value === null) this.store.setState({ load: 'loading' });
    await this.request.run(this.source.fetch().catch(logIfUnexpected), value =>
      this.store.setState(({ load }) => (value === undefined ? { load: afterFailedLoad(load) } : { value, load: 'fresh' }))
    );
  }

  /** Applies the response to a write. A fetch that is still loading may not include that write, so it is made again. */
  update(change: (held: Value) => Value): void {
    if (this.value !== null) this.store.setState({ value: change(this.value) });
    if (this.request.isLoading || this.value === null) void this.refresh();
  }
}
