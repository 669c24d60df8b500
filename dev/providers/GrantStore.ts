import { createHash, randomUUID } from 'node:crypto';
import type { Clock } from '../../server/src/clock';

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

interface Consent {
  accountId: string;
  scopes: string[];
  codeChallenge: string;
  redirectUri: string;
}

export interface Grant extends Consent {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

interface TokenResponse {
  token_type: 'Bearer';
  access_token: string;
  refresh_token?: string;
  expires_in: number;
  scope: string;
}

/** The authorization codes and tokens of one fake provider. Each code and refresh token works once. */
export class GrantStore {
  /** When false, a refresh keeps the refresh token and omits it from the response. */
  rotatesRefreshTokens = true;
  private readonly consentsByCode = new Map<string, Consent>();
  private readonly grants = new Set<Grant>();

  constructor(private readonly clock: Clock) {}

  listGrants(): Grant[] {
    return [...this.grants];
  }

  issueCode(consent: Consent): string {
    const code = randomUUID();
    this.consentsByCode.set(code, consent);
    return code;
  }

  redeemCode(
    code: string,
    codeVerifier: string,
    redirectUri: string,
  ): TokenResponse | undefined {
    const consent = this.consentsByCode.get(code);
    this.consentsByCode.delete(code);
    const codeChallenge = createHash('sha256')
      .update(codeVerifier)
      .digest('base64url');
    const isValid =
      consent?.codeChallenge === codeChallenge &&
      consent.redirectUri === redirectUri;
    return isValid ? this.issueTokens(consent) : undefined;
  }

  redeemRefreshToken(refreshToken: string): TokenResponse | undefined {
    const grant = this.findGrant(refreshToken);
    if (grant?.refreshToken !== refreshToken) {
      return undefined;
    }
    this.grants.delete(grant);
    return this.rotatesRefreshTokens
      ? this.issueTokens(grant)
      : { ...this.issueTokens(grant, refreshToken), refresh_token: undefined };
  }

  authenticateAccessToken(accessToken: string): Grant | undefined {
    const grant = this.findGrant(accessToken);
    const isValid =
      grant?.accessToken === accessToken &&
      grant.expiresAtMs > this.clock.getCurrentTime().getTime();
    return isValid ? grant : undefined;
  }

  revokeToken(token: string): void {
    const grant = this.findGrant(token);
    if (grant) {
      this.grants.delete(grant);
    }
  }

  revokeAllGrants(): void {
    this.grants.clear();
  }

  private findGrant(token: string): Grant | undefined {
    return this.listGrants().find(
      grant => grant.accessToken === token || grant.refreshToken === token,
    );
  }

  private issueTokens(
    consent: Consent,
    refreshToken = `refresh-${randomUUID()}`,
  ): TokenResponse {
    const accessToken = `access-${randomUUID()}`;
    const expiresAtMs =
      this.clock.getCurrentTime().getTime() +
      ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
    this.grants.add({ ...consent, accessToken, refreshToken, expiresAtMs });
    return {
      token_type: 'Bearer',
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      scope: consent.scopes.join(' '),
    };
  }
}
