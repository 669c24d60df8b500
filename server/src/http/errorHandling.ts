import type { FastifyError } from 'fastify';
import type { App } from './App';
import { createHttpError, HttpError } from './HttpError';

export const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** Returns null for an unexpected error, whose text must not reach the client. */
function toHttpError(error: FastifyError): HttpError | null {
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.');
    return createHttpError(
      'invalid_request',
      `${field || error.validationContext}: ${message}`,
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return createHttpError(
      'body_too_large',
      `The body must not exceed ${BODY_LIMIT_BYTES} bytes`,
    );
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return null;
}

export function registerErrorHandling(app: App): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const httpError = error instanceof HttpError ? error : toHttpError(error);
    if (!httpError) {
      request.log.error({ err: error }, 'Request failed');
      return reply
        .code(500)
        .send({ code: 'internal_error', message: 'Internal server error' });
    }
    const { statusCode, headers, code, message } = httpError;
    return reply.code(statusCode).headers(headers).send({ code, message });
  });

  app.setNotFoundHandler(async () => {
    throw new HttpError(404, 'not_found', 'No route has this method and path');
  });
}
