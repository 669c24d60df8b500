const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export function fetchWithTimeout(
  url: string,
  init: RequestInit,
): Promise<Response> {
  return fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Resolves to the JSON body, or to null if the store does not know the purchase. */
export async function fetchStoreResource(
  url: string,
  accessToken: string,
): Promise<unknown> {
  const response = await fetchWithTimeout(url, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  if (response.ok) {
    return response.json();
  }
  await response.body?.cancel();
  if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
    return null;
  }
  // The path contains the purchase token, so the message names only the host.
  throw new Error(`${new URL(url).host} returned status ${response.status}`);
}
