import { z } from 'zod';
import {
  idSchema,
  makeOptional,
  textSchema,
  timestampSchema,
} from '../schemas/fields';

const MAX_TOKEN_NAME_LENGTH = 40;
export const MAX_TOKEN_COUNT = 20;

/** HTTP status by error code. */
export const ASSISTANT_ERROR_STATUSES = {
  ambiguous_metric: 400,
  insufficient_scope: 403,
  origin_not_allowed: 403,
  dashboard_not_found: 404,
  metric_not_found: 404,
  token_not_found: 404,
  idempotency_key_reused: 409,
  token_limit_reached: 409,
} as const;

export const ASSISTANT_SCOPES = ['read', 'write'] as const;

/** `POST /tokens` */
export const tokenRequestSchema = z.object({
  name: textSchema.min(1).max(MAX_TOKEN_NAME_LENGTH),
  scopes: z
    .array(z.enum(ASSISTANT_SCOPES))
    .min(1)
    .overwrite(scopes => [...new Set(scopes)].sort()),
  expiresAt: makeOptional(timestampSchema),
});

export const assistantTokenSchema = tokenRequestSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

/** The response of `POST /tokens`, which is the only one that has the plain token. */
export const createdTokenSchema = assistantTokenSchema.extend({
  token: z.string(),
  mcpUrl: z.string(),
});

/** `GET /tokens`: the tokens that are not revoked, newest first. */
export const tokenListResponseSchema = z.object({
  tokens: z.array(assistantTokenSchema),
});

export type AssistantScope = (typeof ASSISTANT_SCOPES)[number];
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type AssistantToken = z.infer<typeof assistantTokenSchema>;
export type CreatedToken = z.infer<typeof createdTokenSchema>;

export function isTokenExpired(
  { expiresAt }: Pick<AssistantToken, 'expiresAt'>,
  now: Date,
): boolean {
  return expiresAt !== null && expiresAt <= now.toISOString();
}
