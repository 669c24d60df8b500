import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/routes';
import { registerAssistantRoutes } from './assistant';
import { registerAuthRoutes } from './auth/routes';
import { registerConnectionRoutes } from './connections';
import type { ServerDependencies } from './dependencies';
import type { App } from './http/App';
import { registerConnectionDraining } from './http/connectionDraining';
import { BODY_LIMIT_BYTES, registerErrorHandling } from './http/errorHandling';
import { registerHealthRoute } from './http/healthRoute';
import { createHttpError } from './http/HttpError';
import { registerOpenApi } from './http/openApi';
import { registerSubscriptionRoutes } from './subscription/routes';
import { registerSyncRoutes } from './sync/routes';

export async function buildServer(
  dependencies: ServerDependencies,
): Promise<App> {
  const { config } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('session');
  registerErrorHandling(app);
  registerConnectionDraining(app);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      createHttpError('rate_limited', `Too many requests; retry in ${after}`),
  });
  await registerOpenApi(app, config.PUBLIC_URL);

  registerHealthRoute(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerSubscriptionRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerConnectionRoutes(app, dependencies);
  await registerAssistantRoutes(app, dependencies);
  return app;
}
