import { HOUR_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { Context } from '../../context';
import { indexAllShops } from '../chat-search/word-index';
import { resumeErasing } from '../members/erase-business';
import { mailWaitingOrders } from '../orders/waiting-mail';
import { sweep } from './sweep';

/** All that the server does without being asked. Each job is safe to run in several processes at once. */
export function scheduleJobs(context: Context, onMailError: (error: unknown) => void): void {
  const { jobs } = context;
  void jobs.repeat('sweep', HOUR_MS, stop => sweep(context, stop));
  void jobs.repeat('erase deleted businesses', HOUR_MS, stop => resumeErasing(context, stop));
  void jobs.repeat('index chats', HOUR_MS, stop => indexAllShops(context, stop));
  void jobs.repeat('mail about waiting orders', 30 * SECOND_MS, stop => mailWaitingOrders(context, onMailError, stop));
}
