import { SECOND_MS } from '@merchant-delivery/domain/time';
import { createStore } from 'zustand/vanilla';
import { log } from '../../utils/log';
import type { PreferenceService } from '../preferences/PreferenceService';
import { pushTag, type PushNotification, type PushPermission, type PushService, type PushTarget } from '../push/PushService';
import type { Speaker } from './Speaker';

const RING_FOR_MS = 30 * SECOND_MS;

interface AlertState {
  permission: PushPermission | null;
  isSoundLocked: boolean;
}

/** Gets the user's attention, with sound and a notification, as far as their settings allow. */
export class AlertService {
  readonly store = createStore<AlertState>(() => ({ permission: null, isSoundLocked: false }));
  private readonly ringing = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly push: PushService,
    private readonly speaker: Pick<Speaker, 'ring' | 'silence' | 'chime'>,
    private readonly preferences: PreferenceService
  ) {}

  /** For work that cannot wait. It rings for half a minute, or until it is dismissed. */
  ring(notification: PushNotification): void {
    const tag = pushTag(notification.target);
    clearTimeout(this.ringing.get(tag));
    this.ringing.set(
      tag,
      setTimeout(() => this.stopRinging(tag), RING_FOR_MS)
    );
    if (this.isAudible) this.speaker.ring().catch(log.warn);
    this.notify(notification);
  }

  /** One soft sound. */
  chime(notification: PushNotification): void {
    if (this.isAudible) this.trySound();
    this.notify(notification);
  }

  /** The matter was seen or handled, here or on another device. */
  dismiss(target: PushTarget): void {
    this.stopRinging(pushTag(target));
    this.push.withdraw(target).catch(log.warn);
  }

  silence(): void {
    for (const tag of this.ringing.keys()) this.stopRinging(tag);
  }

  trySound(): void {
    this.speaker.chime().catch(log.warn);
  }

  setSoundLocked(isSoundLocked: boolean): void {
    if (isSoundLocked !== this.store.getState().isSoundLocked) this.store.setState({ isSoundLocked });
  }

  async checkPermission(): Promise<void> {
    this.store.setState({ permission: await this.push.permissionState() });
  }

  async askPermission(): Promise<void> {
    this.store.setState({ permission: await this.push.register() });
  }

  private get isAudible(): boolean {
    return this.preferences.store.getState().isSoundOn && !this.store.getState().isSoundLocked;
  }

  private notify(notification: PushNotification): void {
    const { areNotificationsOn, isSoundOn } = this.preferences.store.getState();
    if (this.store.getState().permission === 'granted' && areNotificationsOn) this.push.raise(notification, isSoundOn).catch(log.warn);
  }

  private stopRinging(tag: string): void {
    clearTimeout(this.ringing.get(tag));
    if (this.ringing.delete(tag) && this.ringing.size === 0) this.speaker.silence().catch(log.warn);
  }
}
