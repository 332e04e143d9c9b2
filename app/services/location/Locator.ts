import type { Fix } from '@merchant-delivery/domain/riders';

/** `off` is the whole device's location; `denied` is this app's. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'off';

/** Where a rider's position comes from. */
export interface Locator {
  access(): Promise<LocationAccess>;
  askAccess(): Promise<LocationAccess>;
  /** Takes a fix about every 10 s. A phone posts each one itself, since it goes on when the app's screens are gone. */
  start(report: (fix: Fix) => void): Promise<void>;
  /** The delivery is over. */
  stop(): Promise<void>;
  /** The membership is no longer on screen, though its delivery may go on. */
  leave(): void;
}
