import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { useIsOffline } from '../../hooks/device/useConnection';

/** In heights of the list. */
const LOOK_AHEAD = 1.5;
/** For 100 ms after it has loaded, FlashList scrolls back to where it opened, and rows added above that would carry the reader off. */
const SETTLED_AFTER_MS = 400;

type OlderProps = Pick<FlashListProps<unknown>, 'onLoad' | 'onStartReached' | 'onStartReachedThreshold'>;

/** Asks for older messages as the reader nears the top, also if they got there too early or offline. */
export function useOlderMessages<Row>(listRef: RefObject<FlashListRef<Row> | null>, loadOlder: () => void): OlderProps {
  const [stage, setStage] = useState<'drawing' | 'loaded' | 'settled'>('drawing');
  const canLoad = !useIsOffline() && stage === 'settled';

  useEffect(() => {
    const timer = stage === 'loaded' ? setTimeout(() => setStage('settled'), SETTLED_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [stage]);

  useEffect(() => {
    const list = listRef.current;
    if (canLoad && list && list.getAbsoluteLastScrollOffset() <= LOOK_AHEAD * list.getWindowSize().height) loadOlder();
  }, [canLoad, listRef, loadOlder]);

  return { onLoad: () => setStage('loaded'), onStartReached: () => canLoad && loadOlder(), onStartReachedThreshold: LOOK_AHEAD };
}
