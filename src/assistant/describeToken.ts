import {
  isTokenExpired,
  type AssistantScope,
  type AssistantToken,
} from '@rangeline/core';
import type { Formatter } from '../format/createFormatter';

export type TokenState = 'active' | 'paused' | 'expired';

interface TokenContext {
  now: Date;
  hasSubscription: boolean;
}

export interface TokenDescription {
  state: TokenState;
  lastUse: string;
  access: string;
  expiry: string;
}

/** The translation key for a non-empty set of `scopes`. */
export function getAccessKey(
  scopes: AssistantScope[],
): AssistantScope | 'readWrite' {
  return scopes.length > 1 ? 'readWrite' : scopes[0];
}

function getTokenState(
  token: AssistantToken,
  { now, hasSubscription }: TokenContext,
): TokenState {
  if (isTokenExpired(token, now)) {
    return 'expired';
  }
  return hasSubscription ? 'active' : 'paused';
}

export function describeExpiry(
  token: Pick<AssistantToken, 'expiresAt'>,
  now: Date,
  formatter: Formatter,
): string {
  const { t, formatNearDate, convertToLocal } = formatter;
  if (token.expiresAt === null) {
    return t('assistant.expiry.never');
  }
  const date = formatNearDate(convertToLocal(token.expiresAt).date);
  return t(
    isTokenExpired(token, now)
      ? 'assistant.expiry.past'
      : 'assistant.expiry.future',
    { date },
  );
}

export function describeToken(
  token: AssistantToken,
  context: TokenContext,
  formatter: Formatter,
): TokenDescription {
  const { t, formatTimeAgo } = formatter;
  return {
    state: getTokenState(token, context),
    lastUse: token.lastUsedAt
      ? t('assistant.lastUsed', {
          time: formatTimeAgo(token.lastUsedAt, context.now),
        })
      : t('assistant.neverUsed'),
    access: t(`assistant.access.${getAccessKey(token.scopes)}.label`),
    expiry: describeExpiry(token, context.now, formatter),
  };
}
