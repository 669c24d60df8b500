import { createHash } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { parse as parseForm } from 'node:querystring';
import Fastify, { type FastifyRequest } from 'fastify';
import { createHttpAdapter } from '../../server/src/connections/providers/httpAdapter';
import type { ConnectionSettings } from '../../server/src/connections/settings';
import type { Clock } from '../../server/src/clock';
import { registerDataRoutes } from './dataRoutes';
import { DEMO_SERVICES } from './demoServices';
import { FakeProvider } from './FakeProvider';
import type { FakeService } from './FakeService';
import { registerConsentRoutes, registerTokenRoutes } from './oauthRoutes';

const DEV_ENCRYPTION_KEY = createHash('sha256')
  .update('rangeline-dev')
  .digest();

export interface FakeProviderOptions {
  port?: number;
  services?: FakeService[];
}

interface BackendOptions {
  host: string;
  /** The backend's address. Phones reach the fake providers under the same host name. */
  publicUrl: string;
  clock: Clock;
}

export interface FakeProviders {
  providers: FakeProvider[];
  /** Points the production HTTP adapter at `providers`. */
  connectionSettings: ConnectionSettings;
  close: () => Promise<void>;
}

/** Starts one HTTP server that serves each fake service under `/<id>`. */
export async function startFakeProviders({
  host,
  publicUrl,
  clock,
  port = 0,
  services = DEMO_SERVICES,
}: BackendOptions & FakeProviderOptions): Promise<FakeProviders> {
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: FastifyRequest, body: string) => parseForm(body),
  );
  const getOrigin = (): string =>
    `http://${new URL(publicUrl).hostname}:${(app.server.address() as AddressInfo).port}`;
  const providers = services.map(
    service => new FakeProvider(service, clock, getOrigin),
  );
  for (const provider of providers) {
    app.register(
      async serviceApp => {
        registerConsentRoutes(serviceApp, provider);
        registerTokenRoutes(serviceApp, provider);
        registerDataRoutes(serviceApp, provider);
      },
      { prefix: `/${provider.service.id}` },
    );
  }
  await app.listen({ host, port });

  return {
    providers,
    connectionSettings: {
      providers: providers.map(provider =>
        createHttpAdapter(provider.getDefinition()),
      ),
      publicUrl,
      encryptionKey: DEV_ENCRYPTION_KEY,
    },
    close: () => app.close(),
  };
}
