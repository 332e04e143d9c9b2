import type { Fix } from '@merchant-delivery/domain/riders';
import { logIfUnexpected } from '../../utils/errors';
import type { Locator } from './Locator';

/** The running half of a locator that is asked for each fix. `read` gives `null` when it has none. */
export function polling(read: () => Promise<Fix | null>, everyMs: number): Pick<Locator, 'start' | 'stop' | 'leave'> {
  let timer: ReturnType<typeof setInterval> | undefined;
  const leave = (): void => clearInterval(timer);
  return {
    async start(report) {
      const poll = (): void => void read().then(fix => fix && report(fix), logIfUnexpected);
      leave();
      timer = setInterval(poll, everyMs);
      poll();
    },
    stop: async () => leave(),
    leave,
  };
}
