import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Leaves out the query and the headers, which carry codes and tokens. */
function serializeRequest({ method, url }: FastifyRequest): object {
  return { method, path: url.split('?')[0] };
}

/** Leaves out extra properties, because PostgreSQL's `detail` quotes row values. */
function serializeError(error: Error & { code?: unknown }): object {
  const { type, message, stack } = pino.stdSerializers.err(error);
  return { type, code: error.code, message, stack };
}

/** Writes JSON lines to `stream`, or to standard output without one. */
export function createLogger(
  level: string,
  stream?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError } },
    stream,
  );
}
