import type { z } from 'zod';
import { readAsRepeat } from '@merchant-delivery/domain/repeats';
import { isClaimed } from '../db/claimed-ids';
import type { Queries } from '../db/database';
import { parse } from '../errors';

/** The repeat of a create passes even if today's rules refuse its input. Its id is taken, so it can store nothing. */
export async function parseCreate<Schema extends z.ZodType>(reader: Queries, schema: Schema, input: unknown): Promise<z.output<Schema>> {
  try {
    return parse(schema, input);
  } catch (error) {
    const repeat = readAsRepeat(() => schema.safeParse(input));
    const { id } = (repeat.data ?? {}) as { id?: string };
    if (repeat.success && id && (await isClaimed(reader, id))) return repeat.data;
    throw error;
  }
}
