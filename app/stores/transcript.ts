import { DEFAULT_PAGE_LIMIT } from '@merchant-delivery/domain/paging';
import type { Message, Side, Thread } from '@merchant-delivery/domain/threads';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import type { RequestErrorCode } from '../utils/errors';
import { daysFrom } from '../utils/formats';
import { isRead, unbrokenUntil, type MessageLog } from './messageLog';
import type { Outgoing } from './outboxStore';

const SAME_RUN_WITHIN_MS = 5 * MINUTE_MS;

export interface ChatViewer {
  side: Side;
  /** Tells a shop's member from their colleagues. */
  id: string | null;
}

/** One bubble, with what stands above it. Every field is a plain value, so that an unchanged row is not drawn again. */
export interface TranscriptRow {
  id: string;
  /** `null` until the server has it. */
  seq: number | null;
  body: string;
  at: number;
  /** `null` for the other side's. */
  state: 'sending' | 'failed' | 'sent' | 'read' | null;
  readAt: string | null;
  errorCode: RequestErrorCode | null;
  isMine: boolean;
  senderName: string | null;
  startsDay: boolean;
  /** The first of a sender's messages in a row. */
  startsRun: boolean;
}

type Bubble = Omit<TranscriptRow, 'startsDay' | 'startsRun'>;

function bubbleOf(message: Message, thread: Thread, viewer: ChatViewer): Bubble {
  const { id, seq, body, sender_side, sender_id, sender_name: senderName, read_at: readAt } = message;
  const isOwnSide = sender_side === viewer.side;
  const state = isOwnSide ? (isRead(message, thread, viewer.side) ? 'read' : 'sent') : null;
  const isMine = isOwnSide && (viewer.side !== 'merchant' || sender_id === viewer.id);
  return { id, seq, body, at: Date.parse(message.sent_at), state, readAt, errorCode: null, isMine, senderName };
}

function unsentBubbleOf({ id, body, errorCode, written_at }: Outgoing): Bubble {
  return {
    id,
    seq: null,
    body,
    at: written_at,
    state: errorCode ? 'failed' : 'sending',
    readAt: null,
    errorCode,
    isMine: true,
    senderName: null,
  };
}

const isSameSender = (a: Bubble, b: Bubble): boolean =>
  a.isMine === b.isMine && (a.isMine || (a.senderName === b.senderName && (a.state === null) === (b.state === null)));

export function transcriptOf(thread: Thread, log: MessageLog, outgoing: readonly Outgoing[], viewer: ChatViewer): TranscriptRow[] {
  // What lies past a gap waits for it to be filled, so that messages appear, and are read, in their order.
  const whole = unbrokenUntil(log, thread);
  const isShown = (message: Message): boolean => message.seq <= whole || message.sender_side === viewer.side;
  const bubbles = [
    ...log.filter(isShown).map(message => bubbleOf(message, thread, viewer)),
    ...outgoing.filter(({ id }) => !log.findLast(message => message.id === id)).map(unsentBubbleOf),
  ];
  const rows = bubbles.map((bubble, index) => {
    const above = bubbles[index - 1];
    const startsDay = !above || daysFrom(above.at, bubble.at) > 0;
    return { ...bubble, startsDay, startsRun: startsDay || !isSameSender(above, bubble) || bubble.at - above.at > SAME_RUN_WITHIN_MS };
  });
  // The top row would lose its date and name when older ones load, and so move the rest. It serves only as the second's context.
  const oldest = log[0]?.seq ?? 1;
  const isContext = oldest > 1 && log.length >= DEFAULT_PAGE_LIMIT && (thread.unread === 0 || oldest <= thread.read_seq);
  return isContext ? rows.slice(1) : rows;
}
