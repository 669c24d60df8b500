import OidcProvider from 'oidc-provider';
import { startHttpListener } from '../../../../../dev/server/httpListener';
import { AccessTokenRejectedError } from '../../ConnectionError';
import type { ProviderAdapter } from '../../providers/ProviderAdapter';

const CLIENT_SECRET = 'a secret with reserved characters: +/=&';

/** A coded adapter, because the account id comes from the UserInfo endpoint. */
function createOidcAdapter(issuer: string): ProviderAdapter {
  return {
    id: 'oidc',
    name: 'OpenID provider',
    symbol: 'link',
    color: 'slate',
    streams: [
      {
        key: 'weight',
        name: 'Weight',
        unit: 'lb',
        aggregation: 'last',
        decimals: 1,
        scope: 'weight',
      },
    ],
    oauth: {
      issuer,
      authorizationUrl: `${issuer}/auth`,
      tokenUrl: `${issuer}/token`,
      revocationUrl: `${issuer}/token/revocation`,
      clientId: 'rangeline',
      clientSecret: CLIENT_SECRET,
      clientAuthentication: 'client_secret_basic',
      additionalScopes: ['openid', 'offline_access'],
      authorizationParameters: { prompt: 'consent' },
    },
    async fetchAccountId(accessToken) {
      const response = await fetch(`${issuer}/me`, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      if (response.status === 401) {
        throw new AccessTokenRejectedError();
      }
      return (await response.json()).sub;
    },
    fetchSamplePage: async () => ({ samples: [] }),
  };
}

/** Starts `oidc-provider`, an OAuth implementation that shares no code with the fake provider. */
export async function startOidcServer(redirectUri: string) {
  const listener = await startHttpListener('127.0.0.1', 0);
  const oidcProvider = new OidcProvider(listener.url, {
    clients: [
      {
        client_id: 'rangeline',
        client_secret: CLIENT_SECRET,
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [redirectUri],
      },
    ],
    scopes: ['openid', 'offline_access', 'weight'],
    features: { revocation: { enabled: true } },
    pkce: { required: () => true },
    rotateRefreshToken: true,
  });
  const refreshTokens: string[] = [];
  oidcProvider.on('refresh_token.saved', ({ jti }) => refreshTokens.push(jti));
  listener.setHandler(oidcProvider.callback());

  return {
    adapter: createOidcAdapter(listener.url),
    refreshTokens,
    findLatestRefreshToken: () =>
      oidcProvider.RefreshToken.find(refreshTokens.at(-1)),
    async revokeGrant() {
      const { grantId } = await this.findLatestRefreshToken();
      const grant = await oidcProvider.Grant.find(grantId);
      await grant.destroy();
    },
    close: listener.close,
  };
}

/** Follows the redirects and submits the sign-in and consent forms. Returns the callback URL. */
export async function submitOidcForms(authorizationUrl: string) {
  const cookiesByName = new Map<string, string>();
  const forms = ['prompt=login&login=alex', 'prompt=consent'];
  let url = new URL(authorizationUrl);
  while (!url.pathname.endsWith('/callback')) {
    const isForm = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookiesByName.values()].join('; ') },
      ...(isForm && {
        method: 'POST',
        body: new URLSearchParams(forms.shift()),
      }),
    });
    for (const header of response.headers.getSetCookie()) {
      cookiesByName.set(header.split('=')[0], header.split(';')[0]);
    }
    const location = response.headers.get('location');
    assert(location, `${url.pathname} responded with ${response.status}`);
    url = new URL(location, url);
  }
  return url.href;
}
