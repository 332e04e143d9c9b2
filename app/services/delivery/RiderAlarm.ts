import type { Order } from '@merchant-delivery/domain/orders';
import { t } from 'i18next';
import { openJobOf, type RiderState } from '../../stores/riderStore';
import { whyJobEnded } from '../../utils/deliveryWords';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { PushTarget } from '../push/PushService';
import type { RiderService } from './RiderService';

const target: PushTarget = { screen: 'RiderHome' };

/** What a rider acts on: where to go, and what to collect. */
const whereAndWhat = ({ address, lat, lng, instructions, payment, total }: Order): string =>
  JSON.stringify([address, lat, lng, instructions, payment, total]);

/** Rings for a new assignment, however the app learnt of it, and chimes when its order gets a note, or is ready, corrected or taken away. */
export class RiderAlarm implements LiveService {
  private unsubscribe?: () => void;

  constructor(
    private readonly alerts: Pick<ChannelParts['alerts'], 'ring' | 'chime' | 'dismiss'>,
    private readonly rider: RiderService
  ) {}

  async start(): Promise<void> {
    this.unsubscribe = this.rider.store.subscribe((state, before) => this.announce(state, before));
  }

  stop(): void {
    this.unsubscribe?.();
    this.answer();
  }

  answer(): void {
    this.alerts.dismiss(target);
  }

  private announce(state: RiderState, before: RiderState): void {
    const isRestored = state.load === 'cached' && before.load !== 'cached';
    if (isRestored) return;
    const [job, jobBefore] = [openJobOf(state), openJobOf(before)];
    const takenAway = state.takenAwayId !== before.takenAwayId && state.jobs[state.takenAwayId ?? ''];
    const newNote = job && job.id === jobBefore?.id ? job.order.notes.slice(jobBefore.order.notes.length).at(-1) : undefined;
    const isWaiting = job?.status === 'assigned';

    if (jobBefore?.status === 'assigned' && !isWaiting) this.answer();
    if (isWaiting && job.id !== jobBefore?.id) {
      this.alerts.ring({ title: t('rider.alertAssigned', { number: job.order.number }), body: job.order.address, target });
    } else if (job && newNote) {
      this.alerts.chime({ title: t('notes.alert', { number: job.order.number }), body: newNote.body, target });
    } else if (isWaiting && job.order.status === 'ready' && jobBefore?.order.status === 'accepted') {
      this.alerts.chime({ title: t('rider.alertReady', { number: job.order.number }), body: job.order.address, target });
    } else if (job && job.id === jobBefore?.id && whereAndWhat(job.order) !== whereAndWhat(jobBefore.order)) {
      this.alerts.chime({ title: t('amend.alert', { number: job.order.number }), body: job.order.address, target });
    } else if (takenAway) {
      this.alerts.chime({ title: t('rider.takenAway', { number: takenAway.order.number }), body: whyJobEnded(takenAway), target });
    }
  }
}
