import { providerSchema, providerStreamSchema } from '@rangeline/core';
import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

export const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(isSecureUrl, 'HTTPS is required outside loopback');

export const streamDefinitionSchema = z.strictObject({
  ...providerStreamSchema.shape,
  decimals: providerStreamSchema.shape.decimals.default(1),
  scope: z.string().regex(/^\S+$/),
});

export const providerIdentitySchema = providerSchema.pick({
  id: true,
  name: true,
  symbol: true,
  color: true,
});

export type StreamDefinition = z.infer<typeof streamDefinitionSchema>;

interface OAuthSettings {
  issuer: string;
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl?: string;
  clientId: string;
  clientSecret: string;
  clientAuthentication: 'client_secret_basic' | 'client_secret_post';
  /** Requested in addition to the streams' scopes, such as `offline_access`. */
  additionalScopes: string[];
  authorizationParameters: Record<string, string>;
}

export interface ProviderDefinition extends z.infer<
  typeof providerIdentitySchema
> {
  oauth: OAuthSettings;
  streams: StreamDefinition[];
}

export interface SamplePageRequest {
  streamKey: string;
  /** Inclusive. */
  startTime: Date;
  /** Exclusive. */
  endTime: Date;
  pageToken: string | null;
}

export interface SamplePage {
  /** Each is `{externalId, value, recordedAt}`. The import validates them one by one. */
  samples: unknown[];
  deletedIds?: string[] | null;
  nextPageToken?: string | null;
}

/** All that the import knows about a service. Both methods fail with a `ConnectionError`. */
export interface ProviderAdapter extends ProviderDefinition {
  fetchAccountId(accessToken: string): Promise<string>;
  fetchSamplePage(
    request: SamplePageRequest,
    accessToken: string,
  ): Promise<SamplePage>;
}
