import { Platform } from 'react-native';
import { speakLanguage } from '../locales/i18n';
import { deviceStorage, storageLayout } from '../repositories/deviceStorage';
import type { StorageLayout } from '../repositories/StorageLayout';
import { logIfUnexpected } from '../utils/errors';
import { serverUrl } from '../utils/host';
import { AlertService } from './alerts/AlertService';
import { Speaker } from './alerts/Speaker';
import { ToastService } from './alerts/ToastService';
import { ApiClient } from './api/ApiClient';
import { watchForeground } from './device/foreground';
import { onNetworkChange } from './device/network';
import { ScreenAwakeService } from './device/ScreenAwakeService';
import { onTap } from './device/taps';
import { takeWakeLock } from './device/wakeLock';
import { DiagnosticsService } from './diagnostics/DiagnosticsService';
import type { ChannelHost } from './live/Channel';
import { openSocket } from './live/openSocket';
import { ServerClock } from './live/ServerClock';
import { PreferenceService } from './preferences/PreferenceService';
import { LocalPushService } from './push/LocalPushService';
import type { PushService } from './push/PushService';
import { watchBrowserTab } from './updates/browserTab';
import { UpdateService } from './updates/UpdateService';

/** The services that last as long as the app or the order page runs. */
export interface BaseDevice extends ChannelHost {
  push: PushService;
  preferences: PreferenceService;
  screenAwake: ScreenAwakeService;
  updates: UpdateService;
  diagnostics: DiagnosticsService;
  storage: StorageLayout;
}

/** The composition root: the one place where services meet the platform's adapters. */
export function createBaseDevice(): BaseDevice {
  const clock = new ServerClock();
  const foreground = watchForeground();
  const push = new LocalPushService();
  const preferences = new PreferenceService(deviceStorage);
  const alerts = new AlertService(push, new Speaker(), preferences);
  const toasts = new ToastService();
  const screenAwake = new ScreenAwakeService(takeWakeLock, foreground);
  const updates = new UpdateService(watchBrowserTab(), alerts, toasts);
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  const diagnostics = new DiagnosticsService(new ApiClient(serverUrl, null), platform);

  storageLayout.dropOtherCacheVersions().catch(logIfUnexpected);
  speakLanguage(null);
  preferences.store.subscribe(({ language }) => speakLanguage(language));
  // WebKit gives the wake lock only at a tap.
  onTap(() => screenAwake.retry());
  alerts.checkPermission().catch(logIfUnexpected);
  foreground.subscribe(({ isInFront }) => {
    if (!isInFront) return diagnostics.flush();
    // The user may come back from the system's settings with another permission.
    alerts.checkPermission().catch(logIfUnexpected);
    void updates.check();
  });

  return {
    serverUrl,
    openSocket,
    onNetworkChange,
    foreground,
    clock,
    push,
    preferences,
    alerts,
    toasts,
    screenAwake,
    updates,
    // A server that was upgraded has restarted, and so every socket has connected anew.
    onWebBuild: build => void updates.checkIfNew(build),
    diagnostics,
    storage: storageLayout,
  };
}
