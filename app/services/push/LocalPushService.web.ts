import { EventEmitter } from 'eventemitter3';
import { pushTag, type PushNotification, type PushPermission, type PushService, type PushTarget } from './PushService';

export class LocalPushService implements PushService {
  private readonly taps = new EventEmitter<{ tap: [PushTarget] }>();
  private readonly shown = new Map<string, Notification>();

  async register(): Promise<PushPermission> {
    await window.Notification?.requestPermission();
    return this.permissionState();
  }

  async permissionState(): Promise<PushPermission> {
    // Safari on an iPhone has no notifications in an ordinary tab.
    const permission = window.Notification?.permission ?? 'denied';
    return permission === 'default' ? 'undetermined' : permission;
  }

  onNotification(listener: (target: PushTarget) => void): () => void {
    this.taps.on('tap', listener);
    return () => this.taps.off('tap', listener);
  }

  async raise({ title, body, target }: PushNotification): Promise<void> {
    // Replaced by its tag alone, a notification would change without being shown again.
    await this.withdraw(target);
    const tag = pushTag(target);
    const notification = new Notification(title, { body, tag, silent: true });
    notification.onclick = () => {
      window.focus();
      notification.close();
      this.taps.emit('tap', target);
    };
    this.shown.set(tag, notification);
  }

  async withdraw(target: PushTarget): Promise<void> {
    this.shown.get(pushTag(target))?.close();
    this.shown.delete(pushTag(target));
  }
}
