// The system may run this task without any screen, so it reads what it needs from the device and talks HTTP.
import { FIX_INTERVAL_MS, isAccurateEnough } from '@merchant-delivery/domain/riders';
import {
  Accuracy,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { deviceStorage } from '../../repositories/deviceStorage';
import { keychain } from '../../repositories/keychain';
import { failedWith, logIfUnexpected } from '../../utils/errors';
import { serverUrl } from '../../utils/host';
import { ApiClient } from '../api/ApiClient';

const TASK = 'rider-location';
const RIDER_KEY = 'located-rider';
/** iOS reports every second, and Android sometimes a little early. */
const LEAST_GAP_MS = 0.8 * FIX_INTERVAL_MS;

let lastSentAt = 0;

export async function startBackgroundLocation(membershipId: string): Promise<void> {
  await deviceStorage.write(RIDER_KEY, membershipId);
  lastSentAt = 0;
  // Started like this, from the foreground and in plain sight, it needs no "always" permission on either platform.
  await startLocationUpdatesAsync(TASK, {
    accuracy: Accuracy.High,
    timeInterval: FIX_INTERVAL_MS,
    // A rider who waits at the counter must not turn stale.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: t('rider.sharingTitle'), notificationBody: t('rider.sharing') },
  });
}

/** One user may ride for two shops, and an idle one must not end the other's delivery. */
export async function stopBackgroundLocation(membershipId: string | null): Promise<void> {
  if ((await deviceStorage.read<string>(RIDER_KEY)) !== membershipId) return;
  await deviceStorage.remove(RIDER_KEY);
  if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
}

async function post({ coords }: LocationObject): Promise<void> {
  const fix = { lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy ?? Infinity };
  if (Math.abs(Date.now() - lastSentAt) < LEAST_GAP_MS) return;
  if (isAccurateEnough(fix)) lastSentAt = Date.now();
  const [token, membershipId] = await Promise.all([keychain.read(), deviceStorage.read<string>(RIDER_KEY)]);
  if (!token || !membershipId) return stopBackgroundLocation(membershipId);
  if (!isAccurateEnough(fix)) return;
  try {
    await new ApiClient(serverUrl, { token, membershipId }).post('/rider/location', fix);
  } catch (error) {
    if (failedWith(error, 'no_open_assignment', 'unauthenticated', 'forbidden')) await stopBackgroundLocation(membershipId);
    else logIfUnexpected(error);
  }
}

defineTask<{ locations: LocationObject[] } | null>(TASK, async ({ data }) => {
  const latest = data?.locations.at(-1);
  if (latest) await post(latest);
});
