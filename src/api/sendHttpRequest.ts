import { errorResponseSchema } from '@rangeline/core';
import { isAxiosError } from 'axios';
import type { Platform } from '../platform/Platform';
import type { ApiRequest } from './ApiClient';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError('unreachable', String(error));
  }
  const { status, data } = error.response;
  const body = errorResponseSchema.safeParse(data).data;
  return body
    ? new ApiError(body.code, body.message, status)
    : new ApiError(
        'invalid_response',
        `Status ${status} has no error code`,
        status,
      );
}

/** Resolves to the response body, and rejects with an `ApiError`. */
export async function sendHttpRequest(
  { httpClient, network }: Platform,
  request: ApiRequest,
  token?: string,
): Promise<unknown> {
  if (!network.isOnline()) {
    throw new ApiError('offline', 'The device has no network connection');
  }
  try {
    const response = await httpClient.request({
      timeout: REQUEST_TIMEOUT_MS,
      ...request,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Without a body, axios would declare a form, which the server refuses.
        'Content-Type': request.data === undefined ? false : 'application/json',
      },
    });
    return response.data;
  } catch (error) {
    throw convertToApiError(error);
  }
}
