import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';

// The browser preview runs on another loopback port. A phone sends no Origin.
const allowLoopbackOrigins = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  exposedHeaders: ['Retry-After'],
  maxAge: 600,
});

export interface HttpListener {
  url: string;
  setHandler(handler: RequestListener): void;
  close(): Promise<void>;
}

/**
 * Listens before the backend exists, because the backend is configured with its own
 * URL, which for port 0 is unknown until then. It answers 503 until it has a handler.
 */
export async function startHttpListener(
  host: string,
  port: number,
): Promise<HttpListener> {
  let handleRequest: RequestListener = (_request, response) =>
    response.writeHead(503).end();
  const httpServer = createServer((request, response) =>
    allowLoopbackOrigins(request, response, () =>
      handleRequest(request, response),
    ),
  );
  await once(httpServer.listen(port, host), 'listening');
  const address = httpServer.address() as AddressInfo;
  const urlHost = host === '0.0.0.0' || host.includes(':') ? 'localhost' : host;
  return {
    url: `http://${urlHost}:${address.port}`,
    setHandler: handler => {
      handleRequest = handler;
    },
    close: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
