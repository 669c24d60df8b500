import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

/** `prefix` tells people and secret scanners which kind of token this is. */
export function generateToken(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so its hash needs neither a salt nor a key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
