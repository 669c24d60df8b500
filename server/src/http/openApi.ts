import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@rangeline/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './App';

/** Documents the error body once, as every route's default response. */
const transformRoute: typeof jsonSchemaTransform = route =>
  jsonSchemaTransform({
    ...route,
    schema: {
      ...route.schema,
      response: {
        default: errorResponseSchema,
        ...(route.schema?.response ?? {}),
      },
    },
  });

/** Must run before the routes are registered, in order to collect their schemas. */
export async function registerOpenApi(
  app: App,
  publicUrl: string,
): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rangeline API', version: '1.0.0' },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          assistantToken: { type: 'http', scheme: 'bearer' },
        },
      },
      security: [{ sessionToken: [] }],
    },
    transform: transformRoute,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
