import {
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@rangeline/core';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { requireSession } from './guards';
import { deleteSession } from './sessions';
import { sendSignInCode, signIn } from './signIn';

const tags = ['Sign-in'];

export function registerAuthRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const rateLimit = {
    max: dependencies.config.SIGN_IN_REQUESTS_PER_IP,
    timeWindow: '10 minutes',
  };

  app.post(
    '/auth/request',
    {
      config: { rateLimit },
      schema: {
        summary: 'Email a sign-in code',
        tags,
        security: [],
        body: signInCodeRequestSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await sendSignInCode(dependencies, request.body.email);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { rateLimit },
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        tags,
        security: [],
        body: signInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    request => signIn(dependencies, request.body),
  );

  app.post(
    '/auth/sign-out',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: 'End this session',
        tags,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await deleteSession(dependencies.database, request.session);
      return reply.code(204).send(null);
    },
  );
}
