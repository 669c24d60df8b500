import type { CreatedToken } from '@rangeline/core';

/** The `mcpServers` format that MCP clients commonly read. */
export function formatMcpConfiguration({
  token,
  mcpUrl,
}: CreatedToken): string {
  const rangeline = {
    type: 'http',
    url: mcpUrl,
    headers: { Authorization: `Bearer ${token}` },
  };
  return JSON.stringify({ mcpServers: { rangeline } }, null, 2);
}
