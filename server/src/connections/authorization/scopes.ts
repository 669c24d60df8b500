import type { ProviderDefinition } from '../providers/ProviderAdapter';

export function listRequestedScopes({
  oauth,
  streams,
}: ProviderDefinition): string[] {
  const streamScopes = streams.map(({ scope }) => scope);
  return [...new Set([...oauth.additionalScopes, ...streamScopes])];
}

/** A token response omits `scope` if it equals `requestedScopes` (RFC 6749, section 5.1). */
export function parseGrantedScopes(
  scope: string | undefined,
  requestedScopes: string[],
): string[] {
  // Some providers separate scopes with commas.
  return scope?.split(/[ ,]+/) ?? requestedScopes;
}
