import { ConnectionError } from '../ConnectionError';

const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new ConnectionError(
        'invalid_response',
        `The response body exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function assertAvailable({ status, headers }: Response): void {
  if (status === 429 || status >= 500) {
    throw new ConnectionError(
      status === 429 ? 'rate_limited' : 'provider_unavailable',
      `The provider responded with status ${status}`,
      headers.get('retry-after'),
    );
  }
}

/**
 * Sends every request to a provider: follows no redirect, limits the time and size
 * of the whole response, and throws a `ConnectionError` for status 429 and 5xx.
 */
export async function sendProviderRequest(
  url: string | URL,
  options: RequestInit,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      ...options,
      redirect: 'manual',
      signal,
    });
    const body = await readBody(response);
    assertAvailable(response);
    // The constructor rejects even an empty string as the body of status 204.
    return new Response(body || null, response);
  } catch (error) {
    if (error instanceof ConnectionError) {
      throw error;
    }
    const { host } = new URL(url);
    throw signal.aborted
      ? new ConnectionError(
          'provider_timeout',
          `${host} did not respond within ${timeoutMs} ms`,
        )
      : new ConnectionError(
          'provider_unavailable',
          `The connection to ${host} failed`,
        );
  }
}
