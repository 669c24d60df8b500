import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';

export type Endpoint = 'token' | 'revoke' | 'account' | 'samples';

/** Runs before an endpoint's handler, and replaces the handler if it sends a reply. */
export type Fault = (reply: FastifyReply) => unknown;

export function respondWithStatus(status: number, body?: unknown): Fault {
  return reply => reply.code(status).send(body);
}

export function respondWithHtml(status: number): Fault {
  return reply =>
    reply.code(status).type('text/html').send('<h1>Bad Gateway</h1>');
}

export function respondWithRateLimit(retryAfter?: string): Fault {
  const headers = retryAfter === undefined ? {} : { 'retry-after': retryAfter };
  return reply => reply.code(429).headers(headers).send();
}

export function delayResponse(delayMs: number): Fault {
  return () => setTimeout(delayMs);
}

/** Sends the headers and the start of a body, and then nothing until the client disconnects. */
export function stallResponse(): Fault {
  return reply => {
    reply.hijack();
    reply.raw.writeHead(200, { 'content-type': 'application/json' }).write('{');
    return once(reply.raw, 'close');
  };
}
