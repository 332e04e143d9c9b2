import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import type { PushPermission } from '../../services/push/PushService';
import { logIfUnexpected } from '../../utils/errors';

interface AlertControls {
  permission: PushPermission | null;
  isSoundLocked: boolean;
  askPermission: () => void;
  trySound: () => void;
}

export function useAlerts(): AlertControls {
  const { alerts } = useDevice();
  return {
    ...useStore(alerts.store),
    askPermission: () => void alerts.askPermission().catch(logIfUnexpected),
    trySound: () => alerts.trySound(),
  };
}
