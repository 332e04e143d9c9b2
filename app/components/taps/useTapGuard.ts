import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { blockIfJustPressed, IGNORE_TAPS_MS, isHandlingPress, recordPress } from './tapGuard';

/** The position of a row in its list. When it changes, the row's controls have moved into another row's place. */
export const RowIndexContext = createContext(0);

export interface GuardedPress {
  onPress: () => void;
  pointerEvents: 'none' | undefined;
}

/**
 * Props for a control, so that it never takes a tap that was meant for another. It ignores taps for a moment after it appears,
 * moves in a list or gets another `meaning`. What the user's own press opens works at once, except right under the finger.
 * A keyboard is never held up.
 */
export function useTapGuard(onPress: () => void, meaning = ''): GuardedPress {
  const identity = `${useContext(RowIndexContext)} ${meaning}`;
  const [readyAs, setReadyAs] = useState(isHandlingPress() ? identity : null);
  const [control] = useState({});
  const isReady = readyAs === identity;

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => setReadyAs(identity), IGNORE_TAPS_MS);
    return () => clearTimeout(timer);
  }, [isReady, identity]);

  useLayoutEffect(() => () => blockIfJustPressed(control), [control, identity]);

  return {
    pointerEvents: isReady ? undefined : 'none',
    onPress() {
      recordPress(control);
      onPress();
    },
  };
}
