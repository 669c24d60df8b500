import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../config';
import { createHttpAdapter } from './providers/httpAdapter';
import {
  secureUrlSchema,
  type ProviderAdapter,
} from './providers/ProviderAdapter';
import { readProviderFile } from './providers/providerFile';
import { ENCRYPTION_KEY_BYTES } from './tokens/tokenEncryption';

export interface ConnectionSettings {
  providers: ProviderAdapter[];
  /** The backend's address as phones reach it, and the base of the redirect URI. */
  publicUrl: string;
  encryptionKey: Buffer;
}

const environmentSchema = z.object({
  PUBLIC_URL: secureUrlSchema,
  TOKEN_ENCRYPTION_KEY: z
    .string()
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTES,
      `Must be ${ENCRYPTION_KEY_BYTES} bytes in base64`,
    ),
});

/** Without providers nothing is authorized or encrypted, so no variable is required. */
function createEmptySettings(): ConnectionSettings {
  return {
    providers: [],
    publicUrl: '',
    encryptionKey: randomBytes(ENCRYPTION_KEY_BYTES),
  };
}

export async function loadConnectionSettings(
  environment: Environment,
): Promise<ConnectionSettings> {
  const path = environment.PROVIDERS_CONFIG_PATH;
  if (!path) {
    return createEmptySettings();
  }
  const variables = parseEnvironment(environmentSchema, environment);
  const definitions = await readProviderFile(path, environment);
  return {
    providers: definitions.map(definition => createHttpAdapter(definition)),
    publicUrl: new URL(variables.PUBLIC_URL).href.replace(/\/+$/, ''),
    encryptionKey: variables.TOKEN_ENCRYPTION_KEY,
  };
}
