import type { Business, BusinessChange, Checklist } from '@merchant-delivery/domain/business';
import { mirror } from '../../repositories/mirror';
import { createBusinessStore, type BusinessState } from '../../stores/businessStore';
import { tolerate } from '../../utils/failure';
import type { ChannelParts, LiveService } from '../live/Channel';

export class BusinessService implements LiveService {
  readonly store = createBusinessStore();

  constructor(private readonly parts: Pick<ChannelParts, 'api' | 'live' | 'cache'>) {}

  async start(): Promise<void> {
    const { live, cache } = this.parts;
    this.store.setState((await cache.read<BusinessState>('business')) ?? {});
    mirror(this.store, cache, 'business', state => state);
    live.on('resync', () => void this.refresh().catch(tolerate));
  }

  async refresh(): Promise<void> {
    this.store.setState({ business: await this.parts.api.get<Business>('/business') });
  }

  async refreshChecklist(): Promise<void> {
    this.store.setState({ checklist: await this.parts.api.get<Checklist>('/business/checklist') });
  }

  async change(change: BusinessChange): Promise<void> {
    this.store.setState({ business: await this.parts.api.patch<Business>('/business', change) });
  }
}
