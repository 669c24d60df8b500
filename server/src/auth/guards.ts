import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { createHttpError } from '../http/HttpError';
import { hasActiveSubscription } from '../subscription/subscriptions';
import { getBearerToken } from './bearerTokens';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireSession` and `requireSubscriber`. */
    session: Session;
  }
}

/** An `onRequest` hook, so that the body of a refused request is never parsed. */
export type Guard = (request: FastifyRequest) => Promise<void>;

export function requireSession({ database, clock }: ServerDependencies): Guard {
  return async request => {
    const token = getBearerToken(request);
    const session =
      token && (await resumeSession(database, token, clock.getCurrentTime()));
    if (!session) {
      throw createHttpError(
        'unauthorized',
        'The session token is missing, unknown or expired',
      );
    }
    request.session = session;
  };
}

export function requireSubscriber(dependencies: ServerDependencies): Guard {
  const { database, clock } = dependencies;
  const checkSession = requireSession(dependencies);
  return async request => {
    await checkSession(request);
    const isSubscriber = await hasActiveSubscription(
      database,
      request.session.accountId,
      clock.getCurrentTime(),
    );
    if (!isSubscriber) {
      throw createHttpError(
        'subscription_required',
        'This endpoint requires an active subscription',
      );
    }
  };
}
