import { isAccurateEnough, type Fix } from '@merchant-delivery/domain/riders';
import { createStore } from 'zustand/vanilla';
import { openJobOf } from '../../stores/riderStore';
import { failedWith, logIfUnexpected } from '../../utils/errors';
import type { RiderService } from '../delivery/RiderService';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { LocationAccess, Locator } from './Locator';

/** Shares the rider's position while an assignment is open, and at no other time. */
export class LocationService implements LiveService {
  readonly store = createStore<{ access: LocationAccess | null }>(() => ({ access: null }));
  /** The assignment that the locator runs for. Until the server has answered, a phone's may be running from before. */
  private sharedFor: string | null | undefined;
  private switching = Promise.resolve();
  private unsubscribes: (() => void)[] = [];

  constructor(
    private readonly parts: Pick<ChannelParts, 'api' | 'live' | 'foreground'>,
    private readonly rider: RiderService,
    private readonly locator: Locator
  ) {}

  async start(): Promise<void> {
    const follow = (): void => this.follow();
    // The rider may come back from the system's settings with another permission.
    const check = (): void => void this.locator.access().then(access => this.store.setState({ access }), logIfUnexpected);
    this.unsubscribes = [
      this.rider.store.subscribe(follow),
      this.store.subscribe(follow),
      this.parts.foreground.subscribe(({ isInFront }) => isInFront && check()),
    ];
    check();
  }

  stop(): void {
    this.unsubscribes.forEach(unsubscribe => unsubscribe());
    void this.switching.then(() => this.locator.leave());
  }

  async askAccess(): Promise<boolean> {
    const access = await this.locator.askAccess();
    this.store.setState({ access });
    return access === 'granted';
  }

  /** A rider who cannot be located cannot go Available; the store then says why. */
  async setAvailable(isAvailable: boolean): Promise<void> {
    if (!isAvailable || (await this.askAccess())) await this.rider.setAvailable(isAvailable);
  }

  private follow(): void {
    const state = this.rider.store.getState();
    const { access } = this.store.getState();
    if (state.load !== 'fresh' || access === null) return;
    const wanted = (access === 'granted' && openJobOf(state)?.id) || null;
    // A phone starts background location only from the foreground; the return there comes by here again.
    if (wanted === this.sharedFor || (wanted && !this.parts.foreground.getState().isInFront)) return;
    this.sharedFor = wanted;
    this.switching = this.switching
      .then(() => (wanted ? this.locator.start(fix => this.report(fix)) : this.locator.stop()))
      .catch(error => {
        this.sharedFor = undefined;
        logIfUnexpected(error);
      });
  }

  private report(fix: Fix): void {
    const { api, live } = this.parts;
    if (!this.sharedFor || !isAccurateEnough(fix)) return;
    const sending = live.isOnline ? live.request('rider.location', fix) : api.post('/rider/location', fix);
    sending.catch(error => (failedWith(error, 'no_open_assignment') ? this.rider.refresh() : logIfUnexpected(error)));
  }
}
