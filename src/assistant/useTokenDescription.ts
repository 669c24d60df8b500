import type { AssistantToken } from '@rangeline/core';
import { useAccessLevel } from '../account/hooks';
import { useCurrentTime, useFormatter } from '../store/hooks';
import { describeToken, type TokenDescription } from './describeToken';

export function useTokenDescription(token: AssistantToken): TokenDescription {
  const context = {
    now: useCurrentTime(),
    hasSubscription: useAccessLevel() === 'active',
  };
  return describeToken(token, context, useFormatter());
}
