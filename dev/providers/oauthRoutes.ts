import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { renderConsentPage, renderFrameRedirect } from './consentPage';
import { CLIENT_ID, CLIENT_SECRET, type FakeProvider } from './FakeProvider';

const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.url(),
  scope: z.string(),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

const consentFormSchema = z.object({
  decision: z.enum(['allow', 'deny']),
  accountId: z.string(),
  scope: z.union([z.string(), z.array(z.string())]).default([]),
  isFramed: z.stringbool().default(false),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    refresh_token: z.string(),
  }),
]);

const revocationRequestSchema = z.object({ token: z.string() });

async function authenticateClient(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (
    request.headers.authorization !==
    `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`
  ) {
    await reply.code(401).send({ error: 'invalid_client' });
  }
}

export function registerConsentRoutes(
  app: FastifyInstance,
  provider: FakeProvider,
): void {
  app.get('/authorize', (request, reply) => {
    const { scope } = authorizationRequestSchema.parse(request.query);
    return reply
      .type('text/html')
      .send(renderConsentPage(provider.service, scope.split(' ')));
  });

  app.post('/authorize', (request, reply) => {
    const query = authorizationRequestSchema.parse(request.query);
    const form = consentFormSchema.parse(request.body);
    const redirectUrl = new URL(query.redirect_uri);
    redirectUrl.searchParams.set('state', query.state);
    redirectUrl.searchParams.set('iss', provider.issuer);
    if (form.decision === 'allow') {
      const code = provider.grants.issueCode({
        accountId: form.accountId,
        scopes: [form.scope].flat(),
        codeChallenge: query.code_challenge,
        redirectUri: query.redirect_uri,
      });
      redirectUrl.searchParams.set('code', code);
    } else {
      redirectUrl.searchParams.set('error', 'access_denied');
    }
    return form.isFramed
      ? reply.type('text/html').send(renderFrameRedirect(redirectUrl))
      : reply.redirect(redirectUrl.href, 303);
  });
}

export function registerTokenRoutes(
  app: FastifyInstance,
  provider: FakeProvider,
): void {
  app.post(
    '/token',
    { preHandler: [provider.createRequestHook('token'), authenticateClient] },
    (request, reply) => {
      const form = tokenRequestSchema.parse(request.body);
      const tokens =
        form.grant_type === 'refresh_token'
          ? provider.grants.redeemRefreshToken(form.refresh_token)
          : provider.grants.redeemCode(
              form.code,
              form.code_verifier,
              form.redirect_uri,
            );
      return tokens ?? reply.code(400).send({ error: 'invalid_grant' });
    },
  );

  app.post(
    '/revoke',
    { preHandler: [provider.createRequestHook('revoke'), authenticateClient] },
    (request, reply) => {
      const { token } = revocationRequestSchema.parse(request.body);
      provider.grants.revokeToken(token);
      return reply.send();
    },
  );
}
