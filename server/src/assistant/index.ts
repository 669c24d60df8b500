import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { requireAssistantToken } from './guards';
import { registerMcpRoutes } from './mcp/mcpRoutes';
import { registerRestRoutes } from './restRoutes';
import { registerTokenRoutes } from './tokens/tokenRoutes';

export type { AssistantTables } from './tables';

const MAX_REQUESTS_PER_MINUTE = 120;

export async function registerAssistantRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  registerTokenRoutes(app, dependencies);

  // The plugin limits the hooks to these routes, which share one counter per token.
  await app.register(async (assistantApp: App) => {
    assistantApp.decorateRequest('assistant');
    assistantApp.addHook('onRequest', requireAssistantToken(dependencies));
    assistantApp.addHook(
      'onRequest',
      app.rateLimit({
        max: MAX_REQUESTS_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: request => request.assistant.tokenId,
      }),
    );
    registerRestRoutes(assistantApp);
    registerMcpRoutes(assistantApp, dependencies.config.PUBLIC_URL);
  });
}
