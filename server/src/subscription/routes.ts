import { receiptRequestSchema, subscriptionSchema } from '@rangeline/core';
import { requireSession } from '../auth/guards';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { getSubscription } from './subscriptions';
import { verifyReceipt } from './verifyReceipt';

const tags = ['Subscription'];
const response = { 200: subscriptionSchema };

export function registerSubscriptionRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const { database, clock } = dependencies;
  const onRequest = requireSession(dependencies);

  app.get(
    '/subscription',
    {
      onRequest,
      schema: { summary: "Read the account's subscription", tags, response },
    },
    ({ session }) =>
      getSubscription(database, session.accountId, clock.getCurrentTime()),
  );

  app.post(
    '/subscription/verify',
    {
      onRequest,
      config: {
        // Each call spends the store's API quota, which all accounts share.
        rateLimit: {
          max: 30,
          timeWindow: '1 minute',
          hook: 'preHandler',
          keyGenerator: request => request.session.accountId,
        },
      },
      schema: {
        summary: 'Verify a store receipt',
        tags,
        body: receiptRequestSchema,
        response,
      },
    },
    async ({ session, body }) => {
      await verifyReceipt(dependencies, session.accountId, body);
      return getSubscription(
        database,
        session.accountId,
        clock.getCurrentTime(),
      );
    },
  );
}
