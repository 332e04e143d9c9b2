import { z } from 'zod';
import { errorBodySchema } from './errors';

export const MAX_READS = 20;

/** Several `GET`s in one request. Each path may have a query. */
export const readsRequestSchema = z.object({ paths: z.array(z.string().max(2000)).max(MAX_READS) });

/** One answer for each path, in their order. One that fails leaves the others alone. */
export const readsAnswerSchema = z.object({ answers: z.array(z.union([errorBodySchema, z.object({ body: z.unknown() })])) });
export type ReadAnswer = z.infer<typeof readsAnswerSchema>['answers'][number];
