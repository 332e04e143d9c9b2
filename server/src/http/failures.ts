import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERRORS, Refusal, type ErrorBody } from '@merchant-delivery/domain/errors';

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
  return statusCode < 500 ? new Refusal('invalid', { message }) : new Refusal('internal');
}

/** Logs what is the server's fault. A database error's other fields can quote a row, so only the stack is logged. */
export function describeFailure(error: unknown, log: FastifyBaseLogger, during: string): Refusal {
  const refusal = refusalOf(error);
  if (ERRORS[refusal.code].status >= 500) {
    const { cause = error } = error as Error;
    log.error({ during, cause: refusal === error ? String(cause) : (error as Error).stack }, refusal.message);
  }
  return refusal;
}

export const errorOf = ({ code, message, details }: Refusal): ErrorBody['error'] => ({ code, message, fields: details.fields });

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = describeFailure(error, request.log, `${request.method} ${request.routeOptions.url}`);
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  void reply
    .code(ERRORS[refusal.code].status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: errorOf(refusal) });
}
