import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERRORS, ApiError, type ErrorBody } from '@merchant-delivery/domain/errors';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode === 403 || statusCode === 404) return new ApiError('not_found');
  return statusCode < 500 ? new ApiError('invalid', { message }) : new ApiError('internal');
}

/** Logs what is the server's fault. A database error's other fields can quote a row, so only the stack is logged. */
export function reportError(error: unknown, log: FastifyBaseLogger, during: string): ApiError {
  const apiError = toApiError(error);
  if (ERRORS[apiError.code].status >= 500) {
    const { cause = error } = error as Error;
    log.error({ during, cause: apiError === error ? String(cause) : (error as Error).stack }, apiError.message);
  }
  return apiError;
}

export const errorBodyOf = ({ code, message, details }: ApiError): ErrorBody['error'] => ({ code, message, fields: details.fields });

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = reportError(error, request.log, `${request.method} ${request.routeOptions.url}`);
  const { retryAfterSeconds } = apiError.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  void reply
    .code(ERRORS[apiError.code].status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: errorBodyOf(apiError) });
}
