export interface ConsentChoices {
  decision?: 'allow' | 'deny';
  accountId?: string;
  /** Defaults to every requested scope. */
  scopes?: string[];
}

/** Submits a fake provider's consent form without a browser, and returns the callback URL. */
export async function submitConsent(
  authorizationUrl: string,
  {
    decision = 'allow',
    accountId = 'alex@example.com',
    scopes,
  }: ConsentChoices = {},
): Promise<string> {
  const requestedScope =
    new URL(authorizationUrl).searchParams.get('scope') ?? '';
  const body = new URLSearchParams({ decision, accountId });
  for (const scope of scopes ?? requestedScope.split(' ')) {
    body.append('scope', scope);
  }
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  const callbackUrl = response.headers.get('location');
  if (!callbackUrl) {
    throw new Error(
      `The consent form responded with ${response.status}: ${await response.text()}`,
    );
  }
  return callbackUrl;
}
