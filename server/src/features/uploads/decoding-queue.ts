// Decoding runs on Node's four worker threads, which also read the web app's files. It may use three, and no shop may crowd out another.
import { Mutex, Semaphore } from 'async-mutex';
import { LRUCache } from 'lru-cache';

/** The apps send at most 1,600 px a side. A larger picture can take hundreds of megabytes and a second to decode. */
const LARGE_PIXELS = 4_000_000;

const lanes = { small: new Semaphore(2), large: new Semaphore(1) };
const turns = new LRUCache<string, Mutex>({ max: 10_000, memoMethod: () => new Mutex() });

/** A business has one picture at a time in each lane's queue, so another's waits for just that one. */
export function decodeInTurn<Result>(businessId: string, pixels: number, decode: () => Promise<Result>): Promise<Result> {
  const size = pixels > LARGE_PIXELS ? 'large' : 'small';
  return turns.memo(size + businessId).runExclusive(() => lanes[size].runExclusive(decode));
}
