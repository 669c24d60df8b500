import { emailSchema } from '@rangeline/core';
import { z } from 'zod';
import type { App } from '../../server/src/http/App';
import { registerProviderControls } from '../providers/controlRoutes';
import type { DevServices } from './DevServices';
import { setSubscriptionActive } from './testLogins';

export function registerDevRoutes(app: App, services: DevServices): void {
  registerProviderControls(app, services.fakeProviders);

  app.get(
    '/dev/mail',
    {
      schema: {
        hide: true,
        querystring: z.object({ to: emailSchema.optional() }),
      },
    },
    async ({ query }) => services.mailServer.listMail(query.to),
  );

  app.put(
    '/dev/subscription',
    {
      schema: {
        hide: true,
        body: z.object({ email: emailSchema, active: z.boolean() }),
      },
    },
    async ({ body }, reply) => {
      await setSubscriptionActive(services, body.email, body.active);
      return reply.code(204).send();
    },
  );
}
