interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed if the response is JSON, otherwise its text. */
  body: any;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** A client that resolves for every status, so that tests can assert on refusals. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(
    path: string,
    init: RequestInit,
  ): Promise<TestResponse> {
    const response = await fetch(baseUrl + path, {
      ...init,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...init.headers,
      },
    });
    const { status, headers } = response;
    const text = await response.text();
    const isJson = text && headers.get('content-type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(text) : text };
  }

  function sendJson(method: string, path: string, body: unknown, headers = {}) {
    return body === undefined
      ? sendRequest(path, { method, headers })
      : sendRequest(path, {
          method,
          headers: { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
        });
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest(path, { method: 'GET' }),
    delete: (path: string) => sendRequest(path, { method: 'DELETE' }),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      sendJson('POST', path, body, headers),
    put: (path: string, body: unknown) => sendJson('PUT', path, body),
  };
}
