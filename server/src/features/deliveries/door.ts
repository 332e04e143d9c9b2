// What a rider shows at the door: how near they are, and the customer's PIN.
import type { Assignment } from '@merchant-delivery/domain/assignments';
import { distanceToDoor, LAST_FIX_COUNTS_MS, MAX_WRONG_PIN_TRIES, pinError, type DoorDistance } from '@merchant-delivery/domain/door';
import { ApiError, throwIfError } from '@merchant-delivery/domain/errors';
import type { StoredOrder } from '@merchant-delivery/domain/order-views';
import type { Fix } from '@merchant-delivery/domain/riders';
import type { Write } from '../../context';
import { required } from '../../errors';
import { saveWithoutStep } from '../orders/save';
import { lastFixOf } from './fixes';

/** Only the distance is kept, never the point. A released assignment keeps the one of its release: no fix has come since. */
export async function measureDistance({ tx, now }: Write, order: StoredOrder, assignment: Assignment, fix?: Fix): Promise<DoorDistance> {
  if (assignment.status === 'released') return { distance_m: assignment.distance_m, accuracy_m: assignment.accuracy_m };
  if (fix) return distanceToDoor(order, fix);
  const last = await lastFixOf(tx, required(assignment.rider_id, "assignment's rider"), assignment.id);
  return distanceToDoor(order, last && now - Date.parse(last.recorded_at) < LAST_FIX_COUNTS_MS ? last : null);
}

/** The error for a wrong PIN is returned, not thrown: throwing it would undo the counting of the try. */
export async function checkPin(write: Write, order: StoredOrder, typed: string | undefined): Promise<ApiError | null> {
  const error = pinError(order, typed);
  if (error !== 'pin_wrong') {
    throwIfError(error);
    return null;
  }
  const { wrong_pin_tries } = await write.tx
    .updateTable('orders')
    .set(eb => ({ wrong_pin_tries: eb('wrong_pin_tries', '+', 1) }))
    .where('id', '=', order.id)
    .returning('wrong_pin_tries')
    .executeTakeFirstOrThrow();
  if (wrong_pin_tries >= MAX_WRONG_PIN_TRIES) await saveWithoutStep(write, order);
  return new ApiError(error);
}
