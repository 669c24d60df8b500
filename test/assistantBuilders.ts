import type { AssistantToken } from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';

export function buildToken(
  overrides: Partial<AssistantToken> = {},
): AssistantToken {
  return {
    id: uuidv4(),
    name: 'Laptop',
    scopes: ['read', 'write'],
    createdAt: '2026-12-01T08:00:00.000Z',
    expiresAt: null,
    lastUsedAt: null,
    ...overrides,
  };
}
