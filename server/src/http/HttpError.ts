import {
  ACCOUNT_ERROR_STATUSES,
  ASSISTANT_ERROR_STATUSES,
  CONNECTION_ERROR_STATUSES,
  SUBSCRIPTION_ERROR_STATUSES,
  SYNC_ERROR_STATUSES,
} from '@rangeline/core';

const ERROR_STATUSES = {
  ...ACCOUNT_ERROR_STATUSES,
  ...ASSISTANT_ERROR_STATUSES,
  ...CONNECTION_ERROR_STATUSES,
  ...SUBSCRIPTION_ERROR_STATUSES,
  ...SYNC_ERROR_STATUSES,
};

/** An expected failure, whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Takes the status from the contract in core. */
export function createHttpError(
  code: keyof typeof ERROR_STATUSES,
  message: string,
  headers?: Record<string, string>,
): HttpError {
  return new HttpError(ERROR_STATUSES[code], code, message, headers);
}
