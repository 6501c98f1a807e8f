import { ApiError, type ApiErrorBody } from '@weeknight/core/api/api-error.ts';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (ValidationError.isError(error)) {
    // A type error's own message quotes the whole value.
    const message =
      error.type === 'typeError' ? `${error.path || 'body'} has the wrong type` : error.message;
    return new ApiError(400, 'invalid_input', message);
  }
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413)
    return new ApiError(413, 'body_too_large', 'That’s too much to send at once.');
  if (statusCode === 429)
    return new ApiError(429, 'rate_limited', 'Too many requests. Try again in a minute.');
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', error.message);
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

/** Logs an internal error, or the failure of another service that caused `error`. Returns the error to send. */
export function reportError(error: FastifyError, request: FastifyRequest): ApiError {
  const apiError = convertToApiError(error);
  const { statusCode, code, cause } = apiError;
  // A device cancels its requests when its network changes, which ends a compressed response early.
  const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed;
  if (statusCode === 500 && !isCancelled) request.log.error({ err: error }, 'request failed');
  if (cause) request.log[statusCode >= 500 ? 'error' : 'warn']({ err: cause }, code);
  return apiError;
}

/** Gives every error response the `ApiErrorBody` format. */
export function registerErrorHandler(server: FastifyInstance): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message } = reportError(error, request);
    return reply.status(statusCode).send({ error: { code, message } } satisfies ApiErrorBody);
  });
  server.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There’s nothing at this address.');
  });
}
