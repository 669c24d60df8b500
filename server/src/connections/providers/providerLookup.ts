import { createHttpError } from '../../http/HttpError';
import type { ConnectionSettings } from '../settings';
import type { ProviderAdapter } from './ProviderAdapter';

export function findProvider(
  { providers }: ConnectionSettings,
  providerId: string,
): ProviderAdapter | undefined {
  return providers.find(({ id }) => id === providerId);
}

export function getProvider(
  settings: ConnectionSettings,
  providerId: string,
): ProviderAdapter {
  const provider = findProvider(settings, providerId);
  if (!provider) {
    throw createHttpError(
      'provider_not_found',
      `Provider "${providerId}" is not configured`,
    );
  }
  return provider;
}
