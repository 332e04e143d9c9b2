import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { TranscriptRow } from '../../stores/transcript';

/** This near to the end counts as at the end. */
const SLACK = 48;

type List = FlashListRef<TranscriptRow>;

interface ScrollFollower {
  listRef: RefObject<List | null>;
  listProps: Pick<FlashListProps<TranscriptRow>, 'onScroll' | 'onCommitLayoutEffect' | 'onContentSizeChange'>;
  isAtEnd: boolean;
  /** To the first message not yet seen, or if there is none to the end. */
  jump: () => void;
}

const topOf = (list: List, index: number): number => list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
const bottomOf = (list: List, index: number): number => topOf(list, index) + (list.getLayout(index)?.height ?? 0);
const isIncoming = (row: TranscriptRow): row is TranscriptRow & { seq: number } => row.state === null;

/**
 * Keeps a reader who is at the end of the list there as it grows or the keyboard opens, but never scrolls an unseen message
 * out at the top. Tells `onSee` the last incoming message that has come into sight.
 */
export function useScrollFollower(rows: readonly TranscriptRow[], readSeq: number, onSee: (seq: number) => void): ScrollFollower {
  const listRef = useRef<List>(null);
  const [isAtEnd, setIsAtEnd] = useState(() => !rows.some(row => isIncoming(row) && row.seq > readSeq));
  const memory = useRef({
    isAtEnd,
    offset: null as number | null,
    size: '',
    seen: 0,
    answered: 0,
    sendingId: '',
    topId: rows[0]?.id,
  }).current;

  const endOffset = (list: List): number => Math.max(0, bottomOf(list, rows.length - 1) - list.getWindowSize().height);

  function arrive(list: List, offset: number): void {
    const isNearEnd = offset >= endOffset(list) - SLACK;
    // Only scrolling back leaves the end. A list that has grown under its reader is followed in a moment.
    if (isNearEnd || Math.round(offset) < Math.floor(memory.offset ?? 0)) memory.isAtEnd = isNearEnd;
    memory.offset = offset;
    setIsAtEnd(memory.isAtEnd);

    const sightEnd = offset + list.getWindowSize().height + SLACK / 2;
    // The height of a row that has not been drawn is a guess.
    const isInSight = (index: number): boolean => list.getLayout(index)?.isHeightMeasured === true && bottomOf(list, index) <= sightEnd;
    const seen = rows.findLast((row, index) => isIncoming(row) && isInSight(index))?.seq ?? 0;
    if (seen !== memory.seen) onSee(seen);
    memory.seen = seen;
  }

  /** Where the first incoming message after `seq` starts. */
  function topAfter(list: List, seq: number): number {
    const index = rows.findIndex(row => isIncoming(row) && row.seq > seq);
    return index < 0 ? Infinity : topOf(list, index);
  }

  function scrollOn(list: List, stop = Math.max(topAfter(list, Math.max(readSeq, memory.answered)), memory.offset ?? 0)): void {
    const offset = Math.min(stop, endOffset(list));
    list.scrollToOffset({ offset, animated: false });
    memory.isAtEnd = offset === endOffset(list);
    arrive(list, offset);
  }

  function jump(list: List): void {
    const offset = memory.offset ?? 0;
    const unseen = topAfter(list, Math.max(readSeq, memory.seen));
    // A message that is higher than the list is paged through.
    scrollOn(list, unseen > offset + SLACK ? unseen : offset + list.getWindowSize().height - SLACK);
  }

  function follow(): void {
    const list = listRef.current;
    if (!list?.getLayout(rows.length - 1) || list.getWindowSize().height === 0) return;
    const size = `${bottomOf(list, rows.length - 1)} ${list.getWindowSize().height}`;
    const sendingId = rows.at(-1)?.state === 'sending' ? (rows.at(-1)?.id ?? '') : memory.sendingId;
    const hasJustSent = sendingId !== memory.sendingId;
    const mustFollow = memory.offset === null || (memory.isAtEnd && size !== memory.size);
    // The list makes room for older messages without reporting a scroll.
    if (rows[0]?.id !== memory.topId) memory.offset = list.getAbsoluteLastScrollOffset();
    Object.assign(memory, { size, sendingId, topId: rows[0]?.id });
    // A reply goes to the end, past anything unread.
    if (hasJustSent) memory.answered = rows.findLast(isIncoming)?.seq ?? 0;
    if (hasJustSent || mustFollow) scrollOn(list);
    else arrive(list, memory.offset ?? 0);
  }

  return {
    listRef,
    listProps: {
      onScroll: ({ nativeEvent }) => listRef.current && arrive(listRef.current, Math.max(0, nativeEvent.contentOffset.y)),
      onCommitLayoutEffect: follow,
      // A phone lays the content out after the commit, and cannot scroll that far before.
      onContentSizeChange: () => memory.isAtEnd && listRef.current && scrollOn(listRef.current),
    },
    isAtEnd,
    jump: () => listRef.current && jump(listRef.current),
  };
}
