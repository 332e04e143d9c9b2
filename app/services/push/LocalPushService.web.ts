import { EventEmitter } from 'eventemitter3';
import { pushTag, type PushNotification, type PushPermission, type PushService, type PushSound, type PushTarget } from './PushService';

/** Notifications go through the service worker, public/worker.js: Chrome on Android and Safari on an iPhone show no others. */
export class LocalPushService implements PushService {
  private readonly taps = new EventEmitter<{ tap: [PushTarget] }>();
  /** Those that the page showed itself, on a first visit, before the worker was installed. */
  private readonly shownByPage = new Map<string, Notification>();

  constructor() {
    navigator.serviceWorker?.addEventListener(
      'message',
      ({ data }) => data.type === 'notificationTap' && this.taps.emit('tap', data.target)
    );
  }

  async register(): Promise<PushPermission> {
    await window.Notification?.requestPermission();
    return this.permissionState();
  }

  async permissionState(): Promise<PushPermission> {
    // Safari on an iPhone has none in an ordinary tab, and no browser allows them over plain HTTP.
    if (!window.Notification || !window.isSecureContext) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }

  onNotification(listener: (target: PushTarget) => void): () => void {
    this.taps.on('tap', listener);
    return () => this.taps.off('tap', listener);
  }

  async raise({ title, body, target }: PushNotification, sound: PushSound | null): Promise<void> {
    const tag = pushTag(target);
    const options = { body, icon: '/app/icon-192.png', silent: sound === null || document.visibilityState === 'visible' };
    const worker = await this.findWorker();
    this.closeOnPage(tag);
    if (worker) return worker.postMessage({ type: 'notification', tag, shown: { title, options, target } });

    const notification = new Notification(title, { ...options, tag });
    notification.onclick = () => {
      window.focus();
      notification.close();
      this.taps.emit('tap', target);
    };
    this.shownByPage.set(tag, notification);
  }

  async withdraw(target: PushTarget): Promise<void> {
    const tag = pushTag(target);
    (await this.findWorker())?.postMessage({ type: 'notification', tag });
    this.closeOnPage(tag);
  }

  private async findWorker(): Promise<ServiceWorker | null | undefined> {
    return (await navigator.serviceWorker?.getRegistration())?.active;
  }

  private closeOnPage(tag: string): void {
    this.shownByPage.get(tag)?.close();
    this.shownByPage.delete(tag);
  }
}
