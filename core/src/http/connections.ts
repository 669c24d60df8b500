import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  textSchema,
  timestampSchema,
} from '../schemas/fields';
import {
  aggregationSchema,
  MAX_DECIMALS,
  MAX_METRIC_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from '../schemas/metric';

/** A provider's refusal is never 401, 402 or 403, which the app reads as its own sign-out or lapse. */
export const CONNECTION_ERROR_STATUSES = {
  authorization_denied: 400,
  authorization_expired: 400,
  authorization_failed: 400,
  connection_not_found: 404,
  provider_not_found: 404,
  provider_account_mismatch: 409,
  provider_unavailable: 502,
} as const;

/** Has no colon, so that a `sourceRef` splits in exactly one way. */
const slugSchema = z.string().regex(/^[\w-]{1,60}$/);

export const providerStreamSchema = z.object({
  key: slugSchema,
  name: textSchema.min(1).max(MAX_METRIC_NAME_LENGTH),
  unit: textSchema.max(MAX_UNIT_LENGTH),
  aggregation: aggregationSchema,
  /** The suggestion for a new metric that tracks this stream. */
  decimals: z.int().min(0).max(MAX_DECIMALS),
});

const connectionErrorCodeSchema = z.enum([
  'access_refused',
  'access_revoked',
  'client_rejected',
  'incompatible_unit',
  'internal_error',
  'invalid_response',
  'provider_timeout',
  'provider_unavailable',
  'rate_limited',
]);

const fractionSchema = z.number().min(0).max(1);

const importProgressSchema = z.object({
  fraction: fractionSchema,
  /** Has only the metrics whose history is incomplete. */
  fractionsByMetricId: z.record(z.string(), fractionSchema),
  /** The day that the import has reached; null before its first window is complete. */
  oldestDate: localDateSchema.nullable(),
  entryCount: z.int(),
});

export const connectionSchema = z.object({
  id: idSchema,
  provider: slugSchema,
  status: z.enum(['active', 'error', 'revoked']),
  /** The end of the last successful run. */
  lastSyncAt: timestampSchema.nullable(),
  errorCode: connectionErrorCodeSchema.nullable(),
  errorMessage: z.string().nullable(),
  /** The next scheduled run or retry; null when `status` is `revoked`. */
  nextSyncAt: timestampSchema.nullable(),
  currentRun: z
    .object({ state: z.enum(['queued', 'running']), since: timestampSchema })
    .nullable(),
  /** The streams whose scope the user did not grant. */
  deniedStreamKeys: z.array(slugSchema),
  /** Null unless the history of a linked metric is incomplete. */
  importProgress: importProgressSchema.nullable(),
});

export const providerSchema = z.object({
  id: slugSchema,
  name: textSchema.min(1).max(40),
  /** The name of a solid Font Awesome 6 icon. */
  symbol: slugSchema,
  color: z.enum([
    'blue',
    'sky',
    'teal',
    'green',
    'lime',
    'yellow',
    'orange',
    'red',
    'pink',
    'purple',
    'indigo',
    'slate',
  ]),
  streams: z.array(providerStreamSchema),
  connection: connectionSchema.nullable(),
});

export const connectionRunSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  outcome: z.enum(['succeeded', 'failed']),
  errorCode: connectionErrorCodeSchema.nullable(),
  addedCount: z.int(),
  correctedCount: z.int(),
  deletedCount: z.int(),
  /** Samples with an invalid id, value or date. */
  skippedCount: z.int(),
});

export const providerListResponseSchema = z.object({
  providers: z.array(providerSchema),
});

export const startAuthorizationResponseSchema = z.object({
  authorizationUrl: z.string(),
  redirectUri: z.string(),
});

export const completeAuthorizationRequestSchema = z.object({
  callbackUrl: z.url().max(8192),
});

/** Newest first. */
export const connectionRunListResponseSchema = z.object({
  runs: z.array(connectionRunSchema),
});

export type ProviderStream = z.infer<typeof providerStreamSchema>;
export type Provider = z.infer<typeof providerSchema>;
export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionErrorCode = z.infer<typeof connectionErrorCodeSchema>;
export type ConnectionRun = z.infer<typeof connectionRunSchema>;
export type ImportProgress = z.infer<typeof importProgressSchema>;
export type StartAuthorizationResponse = z.infer<
  typeof startAuthorizationResponseSchema
>;

/** The parts of the `sourceRef` of a metric whose `source` is `external`. */
interface StreamReference {
  providerId: string;
  streamKey: string;
}

export function formatSourceRef({
  providerId,
  streamKey,
}: StreamReference): string {
  return `${providerId}:${streamKey}`;
}

export function parseSourceRef(
  sourceRef: string | null,
): StreamReference | null {
  const match = sourceRef?.match(/^([^:]+):([^:]+)$/);
  return match ? { providerId: match[1], streamKey: match[2] } : null;
}

/** Whether the consent page has redirected to `redirectUri`, with a code or an error. */
export function isCallbackUrl(url: string, redirectUri: string): boolean {
  return url.startsWith(`${redirectUri}?`);
}
