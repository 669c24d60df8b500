import { formatValidationError } from '@rangeline/core';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError';

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'data' | 'params' | 'timeout' | 'signal'
>;

/** Calls the backend as the signed-in user. Both methods reject with an `ApiError`. */
export interface ApiClient {
  requestJson<Body>(
    request: ApiRequest,
    schema: z.ZodType<Body>,
  ): Promise<Body>;
  /** For a response whose body is not needed. */
  sendRequest(request: ApiRequest): Promise<void>;
}

export function parseResponse<Body>(
  json: unknown,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ApiError('invalid_response', formatValidationError(result.error));
  }
  return result.data;
}
