import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getBearerToken } from '../../server/src/auth/bearerTokens';
import type { FakeProvider } from './FakeProvider';
import type { Grant } from './GrantStore';

const epochMsSchema = z.iso.datetime().transform(text => Date.parse(text));

const sampleQuerySchema = z.object({
  streamKey: z.string(),
  startTime: epochMsSchema,
  endTime: epochMsSchema,
  pageToken: z.string().optional(),
});

export function registerDataRoutes(
  app: FastifyInstance,
  provider: FakeProvider,
): void {
  function findGrant(request: FastifyRequest): Grant | undefined {
    return provider.grants.authenticateAccessToken(
      getBearerToken(request) ?? '',
    );
  }

  app.get(
    '/account',
    { preHandler: provider.createRequestHook('account') },
    (request, reply) => {
      const grant = findGrant(request);
      return grant ? { accountId: grant.accountId } : reply.code(401).send();
    },
  );

  app.get(
    '/samples',
    { preHandler: provider.createRequestHook('samples') },
    (request, reply) => {
      const { streamKey, startTime, endTime, pageToken } =
        sampleQuerySchema.parse(request.query);
      const { service, samples } = provider;
      const grant = findGrant(request);
      if (!grant) {
        return reply.code(401).send();
      }
      const stream = service.streams.find(({ key }) => key === streamKey);
      if (!stream || !grant.scopes.includes(stream.scope)) {
        return reply.code(403).send();
      }
      if (pageToken) {
        return samples.redeemPageToken(pageToken) ?? reply.code(410).send();
      }
      return samples.createPage(
        samples.listSamples(stream, startTime, endTime),
      );
    },
  );
}
