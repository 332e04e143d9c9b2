import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { startBackgroundLocation, stopBackgroundLocation } from './backgroundLocation';
import type { LocationAccess, Locator } from './Locator';

async function accessFrom(permission: Promise<LocationPermissionResponse>): Promise<LocationAccess> {
  const [{ status, android }, isOn] = await Promise.all([permission, hasServicesEnabledAsync()]);
  if (!isOn) return 'off';
  // An approximate position is never accurate enough to be sent.
  return android?.accuracy === 'coarse' ? 'denied' : status;
}

export const deviceLocatorFor = (membershipId: string): Locator => ({
  access: () => accessFrom(getForegroundPermissionsAsync()),
  askAccess: () => accessFrom(requestForegroundPermissionsAsync()),
  start: () => startBackgroundLocation(membershipId),
  stop: () => stopBackgroundLocation(membershipId),
  // The task goes on, and ends itself with the delivery or the session.
  leave: () => {},
});
