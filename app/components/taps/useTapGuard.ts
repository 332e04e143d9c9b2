import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { PlaceContext } from './places';
import { blockIfJustPressed, IGNORE_TAPS_MS, isHandlingPress, recordPress } from './tapGuard';

export interface GuardedPress {
  onPress: () => void;
  pointerEvents: 'none' | undefined;
}

/**
 * Props for a control, so that it never takes a tap that was meant for another. It ignores taps for a moment after it appears,
 * moves in a list or gets another `meaning`. What the user's own press changes works at once, except right under the finger.
 * A keyboard is never held up.
 */
export function useTapGuard(onPress: () => void, meaning = ''): GuardedPress {
  const identity = `${useContext(PlaceContext)} ${meaning}`;
  const [state, setState] = useState({ identity, isReady: isHandlingPress() });
  const [control] = useState({});
  if (state.identity !== identity) setState({ identity, isReady: state.isReady && isHandlingPress() });

  useEffect(() => {
    if (state.isReady) return undefined;
    const timer = setTimeout(() => setState(latest => (latest === state ? { ...state, isReady: true } : latest)), IGNORE_TAPS_MS);
    return () => clearTimeout(timer);
  }, [state]);

  useLayoutEffect(() => () => blockIfJustPressed(control), [control, identity]);

  return {
    pointerEvents: state.isReady ? undefined : 'none',
    onPress() {
      recordPress(control);
      onPress();
    },
  };
}
