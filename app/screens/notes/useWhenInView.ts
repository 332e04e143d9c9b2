import { SECOND_MS } from '@merchant-delivery/domain/time';
import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { logIfUnexpected } from '../../utils/errors';
import { size, space } from '../../utils/theme';

const LOOK_EVERY_MS = 300;
const RETRY_AFTER_MS = 5 * SECOND_MS;

/** What the header covers of a page, and what its main action and the tab bar cover. */
const COVERED = { top: size.mainAction + space.lg, bottom: 2 * size.mainAction + space.xl };

/** Calls `onInView` once the end of the view is on screen, and again if that call fails. A page does not report its scrolling, so this measures. */
export function useWhenInView(view: RefObject<View | null>, onInView: (() => Promise<void>) | undefined): void {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const callback = useRef(onInView);
  const isWanted = onInView !== undefined;
  useEffect(() => {
    callback.current = onInView;
  });

  useEffect(() => {
    if (!isWanted) return undefined;
    let calledAt = -Infinity;
    function look(_x: number, y: number, _width: number, viewHeight: number): void {
      const end = y + viewHeight;
      if (end < top + COVERED.top || end > height - bottom - COVERED.bottom || performance.now() - calledAt < RETRY_AFTER_MS) return;
      calledAt = performance.now();
      callback.current?.().catch(logIfUnexpected);
    }
    const timer = setInterval(() => view.current?.measureInWindow(look), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [view, isWanted, height, top, bottom]);
}
