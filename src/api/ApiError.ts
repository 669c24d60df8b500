/**
 * A failed backend request. `code` is the server's error code, or `offline`,
 * `unreachable`, `invalid_response` or `signed_out`.
 */
export class ApiError extends Error {
  readonly code: string;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;

  constructor(code: string, message: string, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }

  get isOffline(): boolean {
    return this.code === 'offline' || this.code === 'unreachable';
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}
