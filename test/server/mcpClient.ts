import {
  Client,
  StreamableHTTPClientTransport,
  type ClientOptions,
} from '@modelcontextprotocol/client';

/** One server of an `mcpServers` configuration. */
interface McpServerEntry {
  url: string;
  headers: Record<string, string>;
}

/** Connects the official MCP client. */
export async function connectMcpClient(
  { url, headers }: McpServerEntry,
  options?: ClientOptions,
) {
  const client = new Client({ name: 'test', version: '1.0.0' }, options);
  await client.connect(
    new StreamableHTTPClientTransport(new URL(url), {
      requestInit: { headers },
    }),
  );
  return client;
}
