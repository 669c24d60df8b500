import type { DestinationStream } from 'pino';
import { buildServer } from '../../server/src/buildServer';
import { systemClock, type Clock } from '../../server/src/clock';
import {
  loadConfig,
  omitEmptyVariables,
  type Environment,
} from '../../server/src/config';
import { startWorkers } from '../../server/src/jobs/startWorkers';
import { createLogger } from '../../server/src/logger';
import {
  closeDependencies,
  openDependencies,
} from '../../server/src/openDependencies';
import {
  startFakeProviders,
  type FakeProviderOptions,
} from '../providers/startFakeProviders';
import { createDatabaseIfMissing } from './databases';
import { registerDevRoutes } from './devRoutes';
import type { DevServices } from './DevServices';
import { startFakeMailServer } from './fakeMailServer';
import { createFakeStore } from './fakeStore';
import { startHttpListener } from './httpListener';

const DEV_ENVIRONMENT = {
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'Rangeline <sign-in@rangeline.test>',
  SIGN_IN_CODE_SECRET: 'development-only-sign-in-code-secret',
  // Every preview device and test shares one address.
  SIGN_IN_REQUESTS_PER_IP: '10000',
};

export interface DevBackendOptions {
  /** The database is created if it is missing, and migrated. */
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  host?: string;
  clock?: Clock;
  runsWorkers?: boolean;
  /** Overrides configuration variables. */
  env?: Environment;
  logStream?: DestinationStream;
  fakeProviders?: FakeProviderOptions;
}

export interface DevBackend extends DevServices {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real backend with stand-ins for the services around it. */
export async function startDevBackend({
  databaseUrl,
  port,
  host = '127.0.0.1',
  clock = systemClock,
  runsWorkers = true,
  env = {},
  logStream,
  fakeProviders: fakeProviderOptions,
}: DevBackendOptions): Promise<DevBackend> {
  await createDatabaseIfMissing(databaseUrl);
  const listener = await startHttpListener(host, port);
  const mailServer = await startFakeMailServer();
  const fakeStore = createFakeStore(clock);
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: listener.url,
    SMTP_URL: mailServer.url,
    ...omitEmptyVariables(env),
  });
  const fakeProviders = await startFakeProviders({
    host,
    // Predictable, so that `adb reverse` can reach the consent page.
    port: port === 0 ? 0 : port + 2,
    publicUrl: config.PUBLIC_URL,
    clock,
    ...fakeProviderOptions,
  });
  const dependencies = await openDependencies({
    config,
    clock,
    logger: createLogger(config.LOG_LEVEL, logStream),
    receiptVerifiers: { apple: fakeStore, google: fakeStore },
    connectionSettings: fakeProviders.connectionSettings,
  });
  const services = { dependencies, mailServer, fakeStore, fakeProviders };

  const app = await buildServer(dependencies);
  registerDevRoutes(app, services);
  await app.ready();
  const stopWorkers = runsWorkers ? await startWorkers(dependencies) : null;
  listener.setHandler(app.routing);

  return {
    ...services,
    url: listener.url,
    stop: async () => {
      await listener.close();
      await app.close();
      await stopWorkers?.();
      await closeDependencies(dependencies);
      await fakeProviders.close();
      await mailServer.stop();
    },
  };
}
