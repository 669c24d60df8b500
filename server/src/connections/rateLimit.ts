import type { RateLimitOptions } from '@fastify/rate-limit';

/** Keeps one account from using up a provider's quota, which all accounts share. */
export const ACCOUNT_RATE_LIMIT: RateLimitOptions = {
  max: 30,
  timeWindow: '1 minute',
  keyGenerator: request => request.session.accountId,
};
