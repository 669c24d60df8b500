import { getErrorCode } from './ApiError';

export type RequestFailure = 'offline' | 'failed';

export function classifyFailure(error: unknown): RequestFailure {
  return getErrorCode(error) === 'offline' ? 'offline' : 'failed';
}
