import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { log } from '../../utils/log';
import { pushTag, type PushNotification, type PushPermission, type PushService, type PushTarget } from './PushService';

// Android takes a notification's sound from its channel; the files are listed in the app's config.
const CHANNELS = {
  orders: { sound: 'order.wav', importance: Notifications.AndroidImportance.MAX },
  messages: { sound: 'message.wav', importance: Notifications.AndroidImportance.HIGH },
} as const;

export class LocalPushService implements PushService {
  constructor() {
    // In front, the app plays the sound itself. Android shows no banner for a notification that is silenced here.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
    });
    // Nothing would withdraw those of an earlier run, and what still waits is announced afresh.
    Notifications.dismissAllNotificationsAsync().catch(log.warn);
  }

  async register(): Promise<PushPermission> {
    // Android 13 shows its permission prompt only once a channel exists.
    await this.createChannels();
    return (await Notifications.requestPermissionsAsync()).status;
  }

  async permissionState(): Promise<PushPermission> {
    return (await Notifications.getPermissionsAsync()).status;
  }

  onNotification(listener: (target: PushTarget) => void): () => void {
    const follow = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      listener(tap.notification.request.content.data as PushTarget);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }

  async raise({ title, body, target }: PushNotification, hasSound: boolean): Promise<void> {
    const channelId = target.screen === 'Thread' ? 'messages' : 'orders';
    await this.createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: pushTag(target),
      content: { title, body, data: target, sound: hasSound && CHANNELS[channelId].sound },
      trigger: { channelId },
    });
  }

  withdraw(target: PushTarget): Promise<void> {
    return Notifications.dismissNotificationAsync(pushTag(target));
  }

  private async createChannels(): Promise<void> {
    await Notifications.setNotificationChannelAsync('orders', { name: t('screens.Orders'), ...CHANNELS.orders });
    await Notifications.setNotificationChannelAsync('messages', { name: t('screens.Chats'), ...CHANNELS.messages });
  }
}
