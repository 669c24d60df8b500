import {
  startTestServer,
  type TestServer,
} from '../../../test/server/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('lists the mail to one address', async () => {
  await server.client.post('/auth/request', { email: 'a@example.com' });
  await server.client.post('/auth/request', { email: 'b@example.com' });

  const { body } = await server.client.get('/dev/mail?to=A@Example.com');

  expect(body).toMatchObject([{ to: 'a@example.com' }]);
});

it('lists the newest mail first', async () => {
  await server.client.post('/auth/request', { email: 'older@example.com' });
  await server.client.post('/auth/request', { email: 'newer@example.com' });

  const { body } = await server.client.get('/dev/mail');

  expect(body[0].to).toBe('newer@example.com');
});

it.each([false, true])(
  'switches a subscription to active: %s',
  async active => {
    const user = await server.createSubscriber();
    await server.setSubscriptionActive(user, !active);

    await server.client.put('/dev/subscription', { email: user.email, active });

    expect((await user.get('/subscription')).body.active).toBe(active);
  },
);

it.each([
  ['http://localhost:4001', 'http://localhost:4001'],
  ['http://localhost.example.com', null],
])(
  'answers the origin %s with the allowed origin %s',
  async (origin, expectedOrigin) => {
    const { headers } = await server.client.sendRequest('/sync/pull', {
      headers: { origin },
    });

    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  },
);
