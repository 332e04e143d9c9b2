/** Where a tap on a notification leads. */
export type PushTarget = { screen: 'OrderDetail'; orderId: string } | { screen: 'Thread'; threadId: string } | { screen: 'RiderHome' };

export interface PushNotification {
  title: string;
  body: string;
  target: PushTarget;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Notifications without a vendor: the app raises them itself from socket events, and so only while it runs. */
export interface PushService {
  /** Asks for permission. */
  register(): Promise<PushPermission>;
  permissionState(): Promise<PushPermission>;
  /** Calls back when the user taps a notification, and at once for a tap that started the app. */
  onNotification(listener: (target: PushTarget) => void): () => void;
  /** Replaces any earlier notification with the same target. Its sound is for a phone's app in the background, which cannot play one. */
  raise(notification: PushNotification, hasSound: boolean): Promise<void>;
  withdraw(target: PushTarget): Promise<void>;
}

export const pushTag = (target: PushTarget): string => Object.values(target).sort().join(':');
