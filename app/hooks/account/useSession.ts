import type { Membership } from '@merchant-delivery/domain/members';
import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';
import { membershipInUse, type Session } from '../../stores/sessionStore';

export const useSession = (): Session | null => useStore(useDevice().session.store, state => state.session);

export const useMembership = (): Membership | null => useStore(useDevice().session.store, membershipInUse);

export const useMapboxToken = (): string | null => useStore(useDevice().session.store, state => state.config?.mapbox_token ?? null);

export const useIsDemo = (): boolean => useStore(useDevice().session.store, state => state.config?.demo ?? false);
