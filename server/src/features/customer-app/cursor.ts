import { EVENTS_KEPT_MS } from '@merchant-delivery/domain/customer-events';
import { ApiError } from '@merchant-delivery/domain/errors';
import { invalidField } from '../../errors';

export interface FeedCursor {
  /** The last event that the reader was given. */
  position: number;
  /** The reader has been given all that happened before this time. Once it is too long ago, they may have missed something. */
  completeUntil: number;
}

export const cursorText = ({ position, completeUntil }: FeedCursor): string => `${position}-${completeUntil}`;

export function readCursor(text: string, now: number): FeedCursor {
  const [, position, completeUntil] = /^(\d{1,16})-(\d{1,15})$/.exec(text) ?? [];
  if (!position) throw invalidField('after', 'invalid');
  if (Number(completeUntil) < now - EVENTS_KEPT_MS) throw new ApiError('cursor_expired');
  return { position: Number(position), completeUntil: Number(completeUntil) };
}
