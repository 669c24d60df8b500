import { readFile } from 'node:fs/promises';
import { formatValidationError } from '@rangeline/core';
import { z } from 'zod';
import type { Environment } from '../../config';
import type { HttpProviderDefinition } from './httpAdapter';
import {
  providerIdentitySchema,
  secureUrlSchema,
  streamDefinitionSchema,
} from './ProviderAdapter';

function areUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const oauthSchema = z.strictObject({
  issuer: secureUrlSchema,
  authorizationUrl: secureUrlSchema,
  tokenUrl: secureUrlSchema,
  revocationUrl: secureUrlSchema.optional(),
  clientId: z.string().min(1),
  clientSecretVariable: z.string().min(1),
  clientAuthentication: z
    .enum(['client_secret_basic', 'client_secret_post'])
    .default('client_secret_basic'),
  additionalScopes: z.array(streamDefinitionSchema.shape.scope).default([]),
  authorizationParameters: z.record(z.string(), z.string()).default({}),
});

const providerEntrySchema = z.strictObject({
  ...providerIdentitySchema.shape,
  color: providerIdentitySchema.shape.color.default('slate'),
  oauth: oauthSchema,
  accountUrl: secureUrlSchema,
  samplesUrl: secureUrlSchema,
  streams: z
    .array(streamDefinitionSchema)
    .min(1)
    .refine(
      streams => areUnique(streams.map(({ key }) => key)),
      'Each key must be unique',
    ),
});

const providerFileSchema = z.strictObject({
  providers: z
    .array(providerEntrySchema)
    .refine(
      providers => areUnique(providers.map(({ id }) => id)),
      'Each id must be unique',
    ),
});

function resolveClientSecret(
  provider: z.infer<typeof providerEntrySchema>,
  environment: Environment,
): HttpProviderDefinition {
  const { clientSecretVariable, ...oauth } = provider.oauth;
  const clientSecret = environment[clientSecretVariable];
  if (!clientSecret) {
    throw new Error(
      `${clientSecretVariable} is required: it is the client secret of provider "${provider.id}"`,
    );
  }
  return { ...provider, oauth: { ...oauth, clientSecret } };
}

export async function readProviderFile(
  path: string,
  environment: Environment,
): Promise<HttpProviderDefinition[]> {
  try {
    // TextDecoder drops the byte order mark that some editors save.
    const text = new TextDecoder().decode(await readFile(path));
    const { providers } = providerFileSchema.parse(JSON.parse(text));
    return providers.map(entry => resolveClientSecret(entry, environment));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? formatValidationError(error)
        : (error as Error).message;
    throw new Error(`PROVIDERS_CONFIG_PATH (${path}): ${reason}`);
  }
}
