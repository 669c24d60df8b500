import type { KeyObject } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../clock';
import { fetchWithTimeout } from '../storeRequest';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

interface AccessToken {
  value: string;
  usableUntil: Date;
}

/** The JWT bearer grant of RFC 7523. */
async function fetchAccessToken(
  { email, privateKey, tokenUrl }: ServiceAccount,
  now: Date,
): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const response = await fetchWithTimeout(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) {
    throw new Error(`${tokenUrl} returned status ${response.status}`);
  }
  const body = tokenResponseSchema.parse(await response.json());
  return {
    value: body.access_token,
    usableUntil: addSeconds(now, body.expires_in - EXPIRY_MARGIN_SECONDS),
  };
}

/** Returns a function that resolves to a valid access token, cached until it expires. */
export function createAccessTokenSource(
  serviceAccount: ServiceAccount,
  clock: Clock,
): () => Promise<string> {
  let accessToken: AccessToken | null = null;
  return async () => {
    const now = clock.getCurrentTime();
    if (!accessToken || accessToken.usableUntil <= now) {
      accessToken = await fetchAccessToken(serviceAccount, now);
    }
    return accessToken.value;
  };
}
