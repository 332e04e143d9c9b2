import { DAY_MS } from '@merchant-delivery/domain/time';
import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../contexts/ServicesContext';

/** The server's time, renewed at that interval and whenever the clock jumps. */
export function useNow(everyMs: number): number {
  const { clock } = useDevice();
  const { jumps } = useStore(clock.store);
  const [reading, setReading] = useState(() => ({ now: clock.now(), jumps }));
  if (reading.jumps !== jumps) setReading({ now: clock.now(), jumps });

  useEffect(() => {
    const timer = setInterval(() => setReading(last => ({ ...last, now: clock.now() })), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);

  return reading.now;
}

/** The server's time at this render, with another render at `instant`: for a rule that must flip at that very moment. */
export function useNowUntil(instant: string | null): number {
  const { clock } = useDevice();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useStore(clock.store);
  const now = clock.now();

  useEffect(() => {
    if (instant === null || now >= Date.parse(instant)) return undefined;
    // A timer set more than 24 days ahead overflows, and fires at once.
    const timer = setTimeout(redraw, Math.min(Date.parse(instant) - now, DAY_MS));
    return () => clearTimeout(timer);
  });

  return now;
}
