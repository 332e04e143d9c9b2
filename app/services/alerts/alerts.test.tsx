// A phone's sound and notifications, against stand-ins for Expo's modules.
import { Audio } from 'expo-av';
import * as Notifications from 'expo-notifications';
import { LocalPushService } from '../push/LocalPushService';
import { Speaker } from './Speaker';

jest.mock('expo-av', () => ({ Audio: { setAudioModeAsync: async () => {}, Sound: { createAsync: jest.fn() } } }));
jest.mock('expo-notifications', () => {
  let lastTap = { notification: { request: { content: { data: { screen: 'RiderHome' } } } } };
  return {
    AndroidImportance: {},
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => {},
    dismissAllNotificationsAsync: async () => {},
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => {},
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => (lastTap = null),
  };
});

test('a sound that failed to load is loaded again', async () => {
  const sound = { replayAsync: jest.fn() };
  Audio.Sound.createAsync.mockRejectedValueOnce(new Error('No network')).mockResolvedValue({ sound });
  const speaker = new Speaker();
  await expect(speaker.ring()).rejects.toThrow('No network');
  await speaker.ring();
  expect(sound.replayAsync.mock.calls).toEqual([[{ isLooping: true }]]);
});

test('the tap that started the app is followed, once', () => {
  const [push, listener] = [new LocalPushService(), jest.fn()];
  push.onNotification(listener);
  push.onNotification(listener);
  expect(listener.mock.calls).toEqual([[{ screen: 'RiderHome' }]]);
});

test('a notification is silent when the sound is switched off', async () => {
  const notification = { title: 'Order #1', body: 'Calle Luna 7', target: { screen: 'RiderHome' } };
  for (const hasSound of [true, false]) await new LocalPushService().raise(notification, hasSound);
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.sound)).toEqual(['order.wav', false]);
});
