import { compactDecrypt, CompactEncrypt } from 'jose';
import { ConnectionError } from '../ConnectionError';

export const ENCRYPTION_KEY_BYTES = 32;

export interface ProviderTokens {
  accessToken: string;
  refreshToken: string | null;
  /** The access token's expiry in epoch milliseconds, if the provider names one. */
  expiresAtMs: number | null;
}

/** Returns a compact JWE. */
export function encryptTokens(
  tokens: ProviderTokens,
  key: Uint8Array,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(tokens)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptTokens(
  encryptedTokens: string,
  key: Uint8Array,
): Promise<ProviderTokens> {
  try {
    const { plaintext } = await compactDecrypt(encryptedTokens, key);
    return JSON.parse(Buffer.from(plaintext).toString());
  } catch {
    // Not `access_revoked`: the connection recovers if the operator restores the key.
    throw new ConnectionError(
      'access_refused',
      'TOKEN_ENCRYPTION_KEY does not decrypt the stored tokens',
    );
  }
}
