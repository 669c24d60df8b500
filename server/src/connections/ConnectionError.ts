import type { ConnectionErrorCode } from '@rangeline/core';

/** A failure that the connection records. `message` reaches the app, so it has no secret. */
export class ConnectionError extends Error {
  constructor(
    readonly code: ConnectionErrorCode,
    message: string,
    /** The `Retry-After` header of the provider's response. */
    readonly retryAfter: string | null = null,
  ) {
    super(message);
  }
}

/** Makes the run refresh the access token and repeat the request, once. */
export class AccessTokenRejectedError extends ConnectionError {
  constructor() {
    super('access_refused', 'The provider rejected the access token');
  }
}

/** Makes the run restart the window from its first page, once. */
export class PageTokenExpiredError extends ConnectionError {
  constructor() {
    super('invalid_response', 'The provider rejected its own page token');
  }
}
