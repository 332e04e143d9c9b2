import type { Language } from '@merchant-delivery/domain/languages';
import { createStore } from 'zustand/vanilla';
import type { LocalRepository } from '../../repositories/LocalRepository';

export interface Preferences {
  /** `null` follows the device. */
  language: Language | null;
  isSoundOn: boolean;
  areNotificationsOn: boolean;
}

/** Choices that belong to the device, and so outlast signing out. */
export class PreferenceService {
  readonly store = createStore<Preferences>(() => ({ language: null, isSoundOn: true, areNotificationsOn: true }));

  constructor(private readonly storage: LocalRepository) {}

  async restore(): Promise<void> {
    this.store.setState((await this.storage.read<Preferences>('preferences')) ?? {});
  }

  change(change: Partial<Preferences>): Promise<void> {
    this.store.setState(change);
    return this.storage.write('preferences', this.store.getState());
  }
}
