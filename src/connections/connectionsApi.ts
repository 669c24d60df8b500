import {
  connectionRunListResponseSchema,
  connectionSchema,
  providerListResponseSchema,
  startAuthorizationResponseSchema,
  type Connection,
  type ConnectionRun,
  type Provider,
  type StartAuthorizationResponse,
} from '@rangeline/core';
import type { ApiClient } from '../api/ApiClient';
import { getErrorCode } from '../api/ApiError';

// The server waits up to 15 seconds for each of its two requests to the service.
const COMPLETION_TIMEOUT_MS = 40_000;

export async function fetchProviders(api: ApiClient): Promise<Provider[]> {
  const { providers } = await api.requestJson(
    { method: 'GET', url: '/connections' },
    providerListResponseSchema,
  );
  return providers;
}

export async function fetchRuns(
  api: ApiClient,
  connectionId: string,
): Promise<ConnectionRun[]> {
  const { runs } = await api.requestJson(
    { method: 'GET', url: `/connections/${connectionId}/runs` },
    connectionRunListResponseSchema,
  );
  return runs;
}

export function startAuthorization(
  api: ApiClient,
  providerId: string,
): Promise<StartAuthorizationResponse> {
  return api.requestJson(
    { method: 'POST', url: `/connections/${providerId}/start` },
    startAuthorizationResponseSchema,
  );
}

export function sendCallbackUrl(
  api: ApiClient,
  providerId: string,
  callbackUrl: string,
): Promise<Connection> {
  return api.requestJson(
    {
      method: 'POST',
      url: `/connections/${providerId}/complete`,
      data: { callbackUrl },
      timeout: COMPLETION_TIMEOUT_MS,
    },
    connectionSchema,
  );
}

export function requestRun(
  api: ApiClient,
  connectionId: string,
): Promise<Connection> {
  return api.requestJson(
    { method: 'POST', url: `/connections/${connectionId}/sync` },
    connectionSchema,
  );
}

export async function deleteConnection(
  api: ApiClient,
  connectionId: string,
): Promise<void> {
  try {
    await api.sendRequest({
      method: 'DELETE',
      url: `/connections/${connectionId}`,
    });
  } catch (error) {
    // Another device may have disconnected first.
    if (getErrorCode(error) !== 'connection_not_found') {
      throw error;
    }
  }
}
