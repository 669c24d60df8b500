import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const SUBSCRIBER_ENDPOINTS = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
];
const SESSION_ENDPOINTS = [
  ...SUBSCRIBER_ENDPOINTS,
  ['POST', '/auth/sign-out'],
  ['PUT', '/account/time-zone'],
  ['DELETE', '/account/data'],
  ['DELETE', '/account'],
  ['GET', '/subscription'],
  ['POST', '/subscription/verify'],
];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe.each(SESSION_ENDPOINTS)('%s %s', (method, path) => {
  it.each([undefined, 'rls_unknown'])(
    'answers 401 to the token %s',
    async token => {
      const response = await server.createClient(token).send(path, { method });

      expect(response).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    },
  );
});

describe.each(SUBSCRIBER_ENDPOINTS)('%s %s', (method, path) => {
  it('answers 402 without a subscription', async () => {
    const user = await server.createAccount();

    expect(await user.send(path, { method })).toMatchObject({
      status: 402,
      body: { code: 'subscription_required' },
    });
  });

  it('answers 402 once the subscription has expired', async () => {
    const user = await server.createSubscriber();

    await server.setSubscriptionActive(user, false);

    expect((await user.send(path, { method })).status).toBe(402);
  });
});
