import type { Fix } from '@merchant-delivery/domain/riders';
import { logIfUnexpected } from '../../utils/errors';
import type { Locator } from './Locator';

/** The running half of a locator that is asked for each fix. `read` gives `null` when it has none. */
export function polling(read: () => Promise<Fix | null>, everyMs: number): Pick<Locator, 'runsInBackground' | 'run' | 'leave'> {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    runsInBackground: false,
    async run(mode, { onFix }) {
      clearInterval(timer);
      if (mode !== 'sharing') return;
      const poll = (): void => void read().then(onFix).catch(logIfUnexpected);
      timer = setInterval(poll, everyMs);
      poll();
    },
    leave: async () => clearInterval(timer),
  };
}
