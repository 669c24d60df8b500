import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { sql } from 'kysely';
import { buildEntry } from '../../../test/builders';
import { createHttpClient } from '../../../test/server/httpClient';
import {
  startTestServer,
  type TestServer,
} from '../../../test/server/testServer';
import { lockAccount } from '../account/accountLock';

const WAIT_OPTIONS = { timeout: 40_000 };

// Empty values keep a developer's own .env file out of the spawned processes.
const BLANK_VARIABLES = Object.fromEntries(
  Object.keys(parseEnv(readFileSync('.env.example', 'utf8'))).map(name => [
    name,
    '',
  ]),
);

/** Shares its database with the production processes, and creates their accounts. */
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(new Date().toISOString());
  return server.stop;
});

/** Resolves once the process logs `readyPattern`. */
async function startProcess(entryPoint: string, readyPattern: RegExp) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...BLANK_VARIABLES,
      DATABASE_URL: server.databaseUrl,
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: server.mailServer.url,
      MAIL_FROM: 'sign-in@example.com',
      SIGN_IN_CODE_SECRET: server.dependencies.config.SIGN_IN_CODE_SECRET,
    },
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  await vi.waitFor(() => expect(output).toMatch(readyPattern), WAIT_OPTIONS);
  return {
    readyMatch: output.match(readyPattern),
    /** Resolves to the exit code. */
    stop: async () => {
      child.kill('SIGTERM');
      return (await exit)[0];
    },
  };
}

async function startProductionServer() {
  const { readyMatch, stop } = await startProcess(
    'server/src/main.ts',
    /listening at (http[^"]+)/,
  );
  const user = await server.createSubscriber();
  return { client: createHttpClient(readyMatch[1], user.token), user, stop };
}

async function isLockAwaited() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length > 0;
}

it('refuses to start without its secrets, naming them', () => {
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    { env: BLANK_VARIABLES, encoding: 'utf8' },
  );

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SIGN_IN_CODE_SECRET is not set'),
  });
});

describe('the production server', () => {
  let production;

  beforeAll(async () => {
    production = await startProductionServer();
    return production.stop;
  });

  it('accepts a sign-in code that another process sent', async () => {
    const email = 'shared@example.com';
    await server.client.post('/auth/request', { email });
    const [code] = server.mailServer.listMail(email)[0].text.match(/\d{6}/);

    const response = await production.client.post('/auth/verify', {
      email,
      code,
    });

    expect(response.status).toBe(200);
  });

  it('has no store that accepts a dev receipt', async () => {
    const { body } = await production.client.post('/subscription/verify', {
      store: 'apple',
      receipt: 'dev:1',
    });

    expect(body.code).toBe('store_unavailable');
  });

  it('has no dev routes', async () => {
    expect((await production.client.get('/dev/mail')).status).toBe(404);
  });
});

it('finishes a running push before it exits on SIGTERM', async () => {
  const { client, user, stop } = await startProductionServer();
  const isClosing = () =>
    client.get('/health').then(
      ({ status }) => status === 503,
      () => true,
    );
  const lockHolder = await server.database.startTransaction().execute();
  await lockAccount(lockHolder, user.accountId);
  const push = client.post('/sync/push', { entries: [buildEntry()] });
  await vi.waitUntil(isLockAwaited, WAIT_OPTIONS);

  const exitCode = stop();
  await vi.waitUntil(isClosing, WAIT_OPTIONS);
  await lockHolder.rollback().execute();

  expect([(await push).status, await exitCode]).toEqual([200, 0]);
});

it('runs the worker alone until SIGTERM', async () => {
  const worker = await startProcess('server/src/worker.ts', /Worker started/);

  expect(await worker.stop()).toBe(0);
});
