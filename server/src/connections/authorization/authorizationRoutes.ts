import {
  completeAuthorizationRequestSchema,
  connectionSchema,
  startAuthorizationResponseSchema,
} from '@rangeline/core';
import { z } from 'zod';
import { requireSubscriber } from '../../auth/guards';
import type { ServerDependencies } from '../../dependencies';
import type { App } from '../../http/App';
import { describeConnection } from '../connectionViews';
import { getProvider } from '../providers/providerLookup';
import { ACCOUNT_RATE_LIMIT } from '../rateLimit';
import { registerCallbackPage } from './callbackPage';
import { completeAuthorization } from './completeAuthorization';
import { startAuthorization } from './startAuthorization';

const providerParamsSchema = z.object({ provider: z.string() });

export function registerAuthorizationRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const { connectionSettings } = dependencies;
  registerCallbackPage(app);

  app.post(
    '/connections/:provider/start',
    {
      onRequest: requireSubscriber(dependencies),
      config: { rateLimit: ACCOUNT_RATE_LIMIT },
      schema: {
        summary: 'Start the authorization of a service',
        tags: ['connections'],
        params: providerParamsSchema,
        response: { 200: startAuthorizationResponseSchema },
      },
    },
    ({ session, params }) =>
      startAuthorization(
        dependencies,
        session.accountId,
        getProvider(connectionSettings, params.provider),
      ),
  );

  app.post(
    '/connections/:provider/complete',
    {
      onRequest: requireSubscriber(dependencies),
      schema: {
        summary: 'Exchange the callback URL for a connection',
        tags: ['connections'],
        params: providerParamsSchema,
        body: completeAuthorizationRequestSchema,
        response: { 200: connectionSchema },
      },
    },
    async ({ session, params, body }) => {
      const connection = await completeAuthorization(
        dependencies,
        session,
        getProvider(connectionSettings, params.provider),
        new URL(body.callbackUrl),
      );
      return describeConnection(dependencies, connection);
    },
  );
}
