import type { App } from './App';

/**
 * Fastify closes only the connections that are idle when shutdown begins. A busy one
 * would be kept alive after its response, and delay the exit by over a minute.
 */
export function registerConnectionDraining(app: App): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async request => {
    if (isClosing) {
      request.socket.end();
    }
  });
}
