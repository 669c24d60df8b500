import { providerListResponseSchema, type Provider } from '@rangeline/core';
import { z } from 'zod';
import type { JsonStorage } from '../storage/jsonStorage';

const CACHE_KEY = 'connections';

const cacheSchema = providerListResponseSchema.extend({ userId: z.string() });

/** Returns null unless the cache belongs to `userId`. */
export function readCachedProviders(
  storage: JsonStorage,
  userId: string | undefined,
): Provider[] | null {
  const cache = storage.readValue(CACHE_KEY, cacheSchema);
  return cache && cache.userId === userId ? cache.providers : null;
}

export function writeCachedProviders(
  storage: JsonStorage,
  userId: string | undefined,
  providers: Provider[] | null,
): void {
  try {
    if (userId && providers) {
      storage.writeValue(CACHE_KEY, { userId, providers });
    } else {
      storage.removeValue(CACHE_KEY);
    }
  } catch {
    // The server has this data, so full storage must not fail the request that fetched it.
  }
}
