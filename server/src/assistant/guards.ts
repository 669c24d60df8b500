import {
  getZonedDate,
  isTokenExpired,
  type AssistantScope,
} from '@rangeline/core';
import { getBearerToken } from '../auth/bearerTokens';
import type { Guard } from '../auth/guards';
import type { ServerDependencies } from '../dependencies';
import { createHttpError, type HttpError } from '../http/HttpError';
import { hasActiveSubscription } from '../subscription/subscriptions';
import type { AssistantContext } from './AssistantContext';
import { findToken, recordTokenUse } from './tokens/tokenUse';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireAssistantToken`. */
    assistant: AssistantContext;
  }
}

const NEW_TOKEN_HINT =
  'The user can create a token in the Rangeline app, under Settings > AI access.';

function createTokenError(message: string): HttpError {
  return createHttpError('unauthorized', message, {
    'www-authenticate': 'Bearer error="invalid_token"',
  });
}

export function requireAssistantToken({
  database,
  clock,
}: ServerDependencies): Guard {
  return async request => {
    const now = clock.getCurrentTime();
    const plainToken = getBearerToken(request);
    const token = plainToken && (await findToken(database, plainToken));
    if (!token) {
      throw createTokenError(
        `The token in "Authorization: Bearer <token>" is missing, unknown or revoked. ${NEW_TOKEN_HINT}`,
      );
    }
    if (isTokenExpired(token, now)) {
      throw createTokenError(
        `The token expired at ${token.expiresAt}. ${NEW_TOKEN_HINT}`,
      );
    }
    const { id: tokenId, accountId, scopes, timeZone } = token;
    if (!(await hasActiveSubscription(database, accountId, now))) {
      throw createTokenError(
        'The Rangeline Plus subscription has ended. The token works again once the user renews it.',
      );
    }
    await recordTokenUse(database, token, now);
    const currentDate = getZonedDate(now, timeZone);
    request.assistant = {
      database,
      accountId,
      tokenId,
      scopes,
      now,
      timeZone,
      currentDate,
    };
  };
}

export function assertScope(
  { scopes }: AssistantContext,
  scope: AssistantScope,
): void {
  if (!scopes.includes(scope)) {
    throw createHttpError(
      'insufficient_scope',
      `This call requires a token with the "${scope}" scope. ${NEW_TOKEN_HINT}`,
      {
        'www-authenticate': `Bearer error="insufficient_scope", scope="${scope}"`,
      },
    );
  }
}

export function requireScope(scope: AssistantScope): Guard {
  return async request => assertScope(request.assistant, scope);
}
