import { randomUUID } from 'node:crypto';
import {
  buildDailyEntries,
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
  DASHBOARD_ID,
  METRIC_ID,
  NOW,
} from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const MONEY = buildDashboard({
  id: randomUUID(),
  name: 'Money',
  sortIndex: 2048,
});
const CAFE = buildMetric({
  id: randomUUID(),
  dashboardId: MONEY.id,
  name: 'Café visits',
  unit: '€',
});
const TWO_DASHBOARDS = {
  dashboards: [MONEY, buildDashboard()],
  metrics: [CAFE, buildMetric()],
};

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it("lists dashboards in the app's order", async () => {
  const { assistant } = await createAssistantFixture(server, TWO_DASHBOARDS);

  const { body } = await assistant.get('/assistant/dashboards');

  expect(body.dashboards).toEqual([
    { id: DASHBOARD_ID, name: 'Fitness', metricCount: 1 },
    { id: MONEY.id, name: 'Money', metricCount: 1 },
  ]);
});

describe('the metric list', () => {
  it('has the current value, range status and trend', async () => {
    const { assistant } = await createAssistantFixture(server, {
      metrics: [buildMetric({ rangeMax: 11, higherIsBetter: true })],
      entries: buildDailyEntries([10, 10, ...Array(7).fill(12)]),
    });

    const { body } = await assistant.get('/assistant/metrics');

    expect(body.metrics).toMatchObject([
      {
        name: 'Weight',
        unit: 'kg',
        currentValue: 12,
        rangeStatus: 'outside',
        trend: { direction: 'up', sentiment: 'good', changePercent: 20 },
      },
    ]);
  });

  it.each([
    ['query=WEI', ['Weight']],
    ['query=kg', ['Weight']],
    ['query=cafe', ['Café visits']],
    ['query=%25', []],
    [`dashboardId=${DASHBOARD_ID}`, ['Weight']],
  ])('filters by %s', async (query, names) => {
    const { assistant } = await createAssistantFixture(server, TWO_DASHBOARDS);

    const { body } = await assistant.get(`/assistant/metrics?${query}`);

    expect(body.metrics.map(metric => metric.name)).toEqual(names);
  });

  it('answers an unknown dashboardId with 404', async () => {
    const { assistant } = await createAssistantFixture(server);

    const { body } = await assistant.get(
      '/assistant/metrics?dashboardId=Fitness',
    );

    expect(body.code).toBe('dashboard_not_found');
  });

  it.each([
    ['a deleted metric', { metrics: [buildMetric({ deletedAt: NOW })] }],
    [
      "a deleted dashboard's metric",
      { dashboards: [buildDashboard({ deletedAt: NOW })] },
    ],
    ['a metric whose dashboard has not synced', { dashboards: [] }],
  ])('omits %s', async (_title, rows) => {
    const { assistant } = await createAssistantFixture(server, rows);

    expect((await assistant.get('/assistant/metrics')).body.metrics).toEqual(
      [],
    );
  });

  it.each([
    [0, 100, { isTruncated: true, nextOffset: 100 }],
    [100, 1, { isTruncated: false, nextOffset: null }],
  ])(
    'has from offset %i of 101 metrics a page of %i',
    async (offset, metricCount, pageInfo) => {
      const metrics = Array.from({ length: 101 }, () =>
        buildMetric({ id: randomUUID() }),
      );
      const { assistant } = await createAssistantFixture(server, { metrics });

      const { body } = await assistant.get(
        `/assistant/metrics?offset=${offset}`,
      );

      expect(body.metrics).toHaveLength(metricCount);
      expect(body).toMatchObject({ totalCount: 101, ...pageInfo });
    },
  );
});

describe('one metric', () => {
  it.each([
    [METRIC_ID, 'Weight'],
    ['WEIGHT', 'Weight'],
    ['cafe', 'Café visits'],
  ])('is found by "%s"', async (reference, name) => {
    const { assistant } = await createAssistantFixture(server, TWO_DASHBOARDS);

    expect(
      (await assistant.get(`/assistant/metrics/${reference}`)).body.name,
    ).toBe(name);
  });

  it('is found by its whole name when another name contains it', async () => {
    const { assistant } = await createAssistantFixture(server, {
      metrics: [
        buildMetric({ id: randomUUID(), name: 'Squat weight' }),
        buildMetric(),
      ],
    });

    expect((await assistant.get('/assistant/metrics/weight')).body.name).toBe(
      'Weight',
    );
  });

  it('has its milestones with their status', async () => {
    const { assistant } = await createAssistantFixture(server, {
      milestones: [buildMilestone({ startValue: 80, targetValue: 70 })],
      entries: [buildEntry({ value: 76 })],
    });

    const { body } = await assistant.get('/assistant/metrics/weight');

    expect(body.milestones).toMatchObject([
      { status: 'active', pace: 'behind', expectedValue: 75 },
    ]);
  });

  it('says when its milestones are truncated', async () => {
    const milestones = Array.from({ length: 21 }, () => buildMilestone());
    const { assistant } = await createAssistantFixture(server, { milestones });

    const { body } = await assistant.get('/assistant/metrics/weight');

    expect(body.milestones).toHaveLength(20);
    expect(body.isTruncated).toBe(true);
  });

  it('omits deleted entries and milestones', async () => {
    const { assistant } = await createAssistantFixture(server, {
      milestones: [buildMilestone({ deletedAt: NOW })],
      entries: [buildEntry({ deletedAt: NOW })],
    });

    const { body } = await assistant.get('/assistant/metrics/weight');

    expect(body).toMatchObject({
      currentValue: null,
      recentValues: [],
      milestones: [],
    });
  });
});

it('documents the endpoints with the assistant token in OpenAPI', async () => {
  const { body } = await server.client.get('/openapi.json');

  expect(body.paths['/assistant/metrics/{id}/entries'].post).toMatchObject({
    operationId: 'addEntry',
    security: [{ assistantToken: [] }],
  });
});
