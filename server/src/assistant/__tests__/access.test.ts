import {
  buildEntry,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const METRICS_PATH = '/assistant/metrics';
const ENTRIES_PATH = '/assistant/metrics/weight/entries';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it.each([
  ['no token', undefined],
  ['an unknown token', 'rla_unknown'],
])('answers %s with 401 and a challenge', async (_title, token) => {
  const { status, headers } = await server
    .createClient(token)
    .get(METRICS_PATH);

  expect(status).toBe(401);
  expect(headers.get('www-authenticate')).toBe('Bearer error="invalid_token"');
});

it.each([
  ['2027-01-10T11:59:59.999Z', 200],
  ['2027-01-10T12:00:00.000Z', 401],
])(
  'answers a token that expires at noon at %s with %i',
  async (time, status) => {
    const { assistant } = await createAssistantFixture(server, {
      expiresAt: '2027-01-10T12:00:00.000Z',
    });

    server.clock.setTime(time);

    expect((await assistant.get(METRICS_PATH)).status).toBe(status);
  },
);

it('answers 401 after the subscription has lapsed', async () => {
  const { user, assistant } = await createAssistantFixture(server);

  await server.setSubscriptionActive(user, false);

  expect((await assistant.get(METRICS_PATH)).status).toBe(401);
});

it('accepts the token again after a renewal', async () => {
  const { user, assistant } = await createAssistantFixture(server);
  await server.setSubscriptionActive(user, false);

  await server.setSubscriptionActive(user, true);

  expect((await assistant.get(METRICS_PATH)).status).toBe(200);
});

it('refuses a session token', async () => {
  const { user } = await createAssistantFixture(server);

  expect((await user.get(METRICS_PATH)).status).toBe(401);
  expect((await user.post('/mcp', {})).status).toBe(401);
});

it.each(['/tokens', '/sync/pull', '/connections', '/subscription'])(
  'refuses an assistant token at GET %s',
  async path => {
    const { assistant } = await createAssistantFixture(server);

    expect((await assistant.get(path)).status).toBe(401);
  },
);

it.each([
  'dashboards',
  'metrics',
  'metrics/weight',
  'metrics/weight/values',
  'insights',
])('answers a write-only token at GET /assistant/%s with 403', async path => {
  const { assistant } = await createAssistantFixture(server, {
    scopes: ['write'],
  });

  expect(await assistant.get(`/assistant/${path}`)).toMatchObject({
    status: 403,
    body: { code: 'insufficient_scope' },
  });
});

it.each([
  ['wei', { value: 1 }],
  ['weight', { value: 1, unit: 'km' }],
  ['weight', { value: 1, recordedAt: '2030-01-01' }],
])(
  'reveals no values to a write-only token in the error for "%s" with %j',
  async (metric, request) => {
    const path = `/assistant/metrics/${metric}/entries`;
    const withoutValues = await createAssistantFixture(server, {
      scopes: ['write'],
    });
    const withValues = await createAssistantFixture(server, {
      scopes: ['write'],
      metrics: [buildMetric({ rangeMin: 70, rangeMax: 75 })],
      milestones: [buildMilestone()],
      entries: [buildEntry()],
    });

    const { body } = await withValues.assistant.post(path, request);

    expect(body).toEqual(
      (await withoutValues.assistant.post(path, request)).body,
    );
  },
);

it('answers a read-only token that adds an entry with 403', async () => {
  const { assistant } = await createAssistantFixture(server, {
    scopes: ['read'],
  });

  expect((await assistant.post(ENTRIES_PATH, { value: 1 })).status).toBe(403);
});

it("reads none of another account's entries, although the metric ids are equal", async () => {
  await createAssistantFixture(server, {
    entries: [buildEntry({ value: 99 })],
  });
  const { assistant } = await createAssistantFixture(server);

  const { body } = await assistant.get(METRICS_PATH);

  expect(body.metrics).toMatchObject([{ currentValue: null }]);
});

describe('after 120 requests in a minute', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createAssistantFixture(server);
    await Promise.all(
      Array.from({ length: 120 }, () =>
        fixture.assistant.get('/assistant/dashboards'),
      ),
    );
  });

  it('answers the token with 429 on any endpoint', async () => {
    const { status, headers } = await fixture.assistant.post('/mcp', {});

    expect(status).toBe(429);
    expect(headers.has('retry-after')).toBe(true);
  });

  it("serves the account's other tokens", async () => {
    const { body } = await fixture.user.post('/tokens', {
      name: 'Other',
      scopes: ['read'],
    });

    expect(
      (await server.createClient(body.token).get(METRICS_PATH)).status,
    ).toBe(200);
  });
});
