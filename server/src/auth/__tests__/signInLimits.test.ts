import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const MINUTE_MS = 60_000;

let server: TestServer;

function requestCode(email: string, headers?: Record<string, string>) {
  return server.client.post('/auth/request', { email }, headers);
}

async function requestCodes(email: string, requestCount: number) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => requestCode(email)),
  );
  return responses.map(({ status }) => status).sort();
}

describe('the limit per email address', () => {
  beforeAll(async () => {
    server = await startTestServer();
    return server.stop;
  });

  afterEach(() => server.mailServer.setRefusing(false));

  it('sends five of seven concurrent requests', async () => {
    expect(await requestCodes('a@example.com', 7)).toEqual([
      204, 204, 204, 204, 204, 429, 429,
    ]);
  });

  it('says how many seconds remain of the hour', async () => {
    await requestCodes('b@example.com', 5);
    server.clock.advanceBy(50 * MINUTE_MS);

    const { headers } = await requestCode('b@example.com');

    expect(headers.get('retry-after')).toBe('600');
  });

  it('ends after an hour', async () => {
    await requestCodes('c@example.com', 6);

    server.clock.advanceBy(60 * MINUTE_MS);

    expect((await requestCode('c@example.com')).status).toBe(204);
  });

  it('keeps the last code valid when it refuses a request', async () => {
    const email = 'd@example.com';
    await requestCodes(email, 4);
    await requestCodes(email, 2);
    const [code] = server.mailServer.listMail(email)[0].text.match(/\d{6}/);

    const response = await server.client.post('/auth/verify', { email, code });

    expect(response.status).toBe(200);
  });

  it('does not count a code that the mail server refused', async () => {
    await requestCodes('e@example.com', 4);
    server.mailServer.setRefusing(true);
    await requestCode('e@example.com');

    server.mailServer.setRefusing(false);

    expect((await requestCode('e@example.com')).status).toBe(204);
  });

  it('answers 503, not 204, when the mail server refuses', async () => {
    server.mailServer.setRefusing(true);

    expect(await requestCode('f@example.com')).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });
});

describe('a limit of one request per IP address', () => {
  async function startLimitedServer(trustedProxies?: string) {
    server = await startTestServer({
      env: { SIGN_IN_REQUESTS_PER_IP: '1', TRUSTED_PROXIES: trustedProxies },
    });
    onTestFinished(server.stop);
  }

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await startLimitedServer();
    await requestCode('a@example.com', { 'x-forwarded-for': '203.0.113.1' });

    const response = await requestCode('b@example.com', {
      'x-forwarded-for': '203.0.113.2',
    });

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
  });

  it('counts each client of a trusted proxy separately', async () => {
    await startLimitedServer('127.0.0.0/8');
    await requestCode('a@example.com', { 'x-forwarded-for': '203.0.113.1' });

    const response = await requestCode('b@example.com', {
      'x-forwarded-for': '203.0.113.2',
    });

    expect(response.status).toBe(204);
  });
});
