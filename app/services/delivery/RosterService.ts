import type { AssignableRider, RosterRider } from '@merchant-delivery/domain/riders';
import type { LiveService } from '../live/Channel';
import { Replica, type ReplicaParts } from '../shop/Replica';

const TOPICS = ['riders', 'orders'] as const;

/** The shop's lists of its riders. */
export class RosterService implements LiveService {
  /** Kept on the device, so that a shop without a connection can still call. */
  readonly all: Replica<RosterRider[]>;

  constructor(private readonly parts: ReplicaParts) {
    this.all = new Replica(parts, { key: 'roster', topics: TOPICS, fetch: () => parts.api.getAll('/riders', { all: true }) });
  }

  start(): Promise<void> {
    return this.all.start();
  }

  /** Nearest first. Each call starts an empty list, so that nobody picks from an old one. */
  assignable(): Replica<AssignableRider[]> {
    return new Replica(this.parts, { key: 'assignable', topics: TOPICS, fetch: () => this.parts.api.getAll('/riders') });
  }
}
