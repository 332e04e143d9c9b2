import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import { onTap } from '../../services/device/taps';
import type { PushPermission } from '../../services/push/PushService';
import { logIfUnexpected } from '../../utils/errors';

interface AlertControls {
  permission: PushPermission | null;
  isSoundLocked: boolean;
  /** Asks, or opens the system's settings once it may no longer ask. Left out where the app can do neither. */
  allowNotifications?: () => void;
  trySound: () => void;
}

export function useAlerts(): AlertControls {
  const { alerts, push } = useDevice();
  const state = useStore(alerts.store);
  const ways: Partial<Record<PushPermission, () => Promise<void>>> = {
    undetermined: () => alerts.askPermission(),
    denied: push.openSettings,
  };
  const allow = state.permission ? ways[state.permission] : undefined;
  return {
    ...state,
    allowNotifications: allow && (() => void allow().catch(logIfUnexpected)),
    trySound: () => alerts.trySound(),
  };
}

/** Tries the sound at once, and again at each tap until the browser plays it. */
export function useSoundUnlock(): void {
  const { alerts, preferences } = useDevice();
  const isSoundOn = useStore(preferences.store, state => state.isSoundOn);
  useEffect(() => {
    if (!isSoundOn) return undefined;
    const unlock = (): void => void alerts.unlockSound();
    unlock();
    return onTap(unlock);
  }, [alerts, isSoundOn]);
}
