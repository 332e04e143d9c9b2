import { DAY_MS } from '@merchant-delivery/domain/time';
import { useEffect, useReducer, useState } from 'react';
import { useDevice } from '../contexts/ServicesContext';

/** The server's time, renewed at that interval and whenever the clock jumps. */
export function useNow(everyMs: number): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = clock.onJump(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, everyMs]);

  return now;
}

/** The server's time at this render, with another render at `instant`: for a rule that must flip at that very moment. */
export function useNowUntil(instant: string | null): number {
  const { clock } = useDevice();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = clock.now();

  useEffect(() => clock.onJump(redraw), [clock]);
  useEffect(() => {
    if (instant === null || now >= Date.parse(instant)) return undefined;
    // A timer set more than 24 days ahead overflows, and fires at once.
    const timer = setTimeout(redraw, Math.min(Date.parse(instant) - now, DAY_MS));
    return () => clearTimeout(timer);
  });

  return now;
}
