import { randomUUID } from 'node:crypto';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  METRIC_ID,
  NOW,
} from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const ENTRIES_PATH = '/assistant/metrics/weight/entries';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('adds an entry that sync delivers', async () => {
  const { assistant, pullEntries } = await createAssistantFixture(server);

  const { status } = await assistant.post(ENTRIES_PATH, {
    value: 74.2,
    note: ' After the run ',
  });

  expect(status).toBe(201);
  expect(await pullEntries()).toMatchObject([
    {
      metricId: METRIC_ID,
      value: 74.2,
      note: 'After the run',
      origin: 'assistant',
      recordedAt: NOW,
    },
  ]);
});

it("returns the day's new total", async () => {
  const { assistant } = await createAssistantFixture(server, {
    metrics: [buildMetric({ aggregation: 'sum' })],
    entries: [buildEntry({ value: 750 })],
  });

  const { body } = await assistant.post(ENTRIES_PATH, { value: 250 });

  expect(body.summary.currentValue).toBe(1000);
});

it('tells a write-only token only its own value', async () => {
  const { assistant } = await createAssistantFixture(server, {
    scopes: ['write'],
    metrics: [buildMetric({ aggregation: 'sum', rangeMin: 2000 })],
    entries: [buildEntry({ value: 750 })],
  });

  const { body } = await assistant.post(ENTRIES_PATH, { value: 250 });

  expect(body).toEqual({
    id: expect.any(String),
    metric: { id: METRIC_ID, name: 'Weight', unit: 'kg', aggregation: 'sum' },
    value: 250,
    recordedAt: NOW,
    date: '2027-01-09',
    note: null,
    isDuplicate: false,
    summary: null,
  });
});

it.each([
  ['2026-07-01T18:00', '2026-07-01T16:00:00.000Z', 120],
  ['2026-03-20T18:00:45', '2026-03-20T17:00:45.000Z', 60],
  ['2026-03-20T18:00+02:00', '2026-03-20T16:00:00.000Z', 60],
  ['2026-03-20T18:00:00-05:00', '2026-03-20T23:00:00.000Z', 60],
  ['2026-03-20T18:00:00Z', '2026-03-20T18:00:00.000Z', 60],
  ['2027-01-08', '2027-01-08T11:00:00.000Z', 60],
  ['2027-01-09', NOW, 60],
  [null, NOW, 60],
])(
  'reads recordedAt %s in Berlin as %s',
  async (input, recordedAt, utcOffsetMinutes) => {
    const { assistant, pullEntries } = await createAssistantFixture(server, {
      timeZone: 'Europe/Berlin',
    });

    await assistant.post(ENTRIES_PATH, { value: 74.2, recordedAt: input });

    expect(await pullEntries()).toMatchObject([
      { recordedAt, utcOffsetMinutes },
    ]);
  },
);

it.each([
  ['lb', 'kg', 45.359237],
  ['steps', '', 100],
])('stores 100 %s for the unit "%s" as %d', async (unit, metricUnit, value) => {
  const { assistant, pullEntries } = await createAssistantFixture(server, {
    metrics: [buildMetric({ unit: metricUnit })],
  });

  await assistant.post(ENTRIES_PATH, { value: 100, unit });

  expect(await pullEntries()).toMatchObject([{ value }]);
});

it.each([
  ['value: Invalid input: expected number', { value: '74,2' }],
  ['value: Too big', { value: 1e15 }],
  ['value: Too big', { value: 9e14, unit: 'st' }],
  ['note: Too big', { note: 'x'.repeat(501) }],
  ['unit: "lbs" is not one of ["kg","lb","st"]', { unit: 'lbs' }],
  ['recordedAt: Expected a date (2026-03-20)', { recordedAt: 'yesterday' }],
  ['recordedAt: Year must be from 1900', { recordedAt: '1899-12-31T12:00' }],
  ['Today is 2027-01-09 in UTC', { recordedAt: '2027-01-11' }],
  ['"date". The fields are: value, unit, recordedAt', { date: '2027-01-08' }],
])('refuses an invalid entry with: %s', async (message, overrides) => {
  const { assistant } = await createAssistantFixture(server);

  const response = await assistant.post(ENTRIES_PATH, {
    value: 74.2,
    ...overrides,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(message) },
  });
});

it('suggests a similar name instead of writing to it', async () => {
  const { assistant } = await createAssistantFixture(server, {
    metrics: [buildMetric({ name: 'Squat weight' })],
  });

  const { body } = await assistant.post(ENTRIES_PATH, { value: 74.2 });

  expect(body).toEqual({
    code: 'metric_not_found',
    message: `metric: No metric has the id or name "weight". Retry with the id of one of these, and ask the user if unsure: [{"id":"${METRIC_ID}","name":"Squat weight","unit":"kg","dashboardName":"Fitness"}]`,
  });
});

it('refuses a name that two metrics have', async () => {
  const { assistant } = await createAssistantFixture(server, {
    metrics: [buildMetric(), buildMetric({ id: randomUUID() })],
  });

  const { body } = await assistant.post(ENTRIES_PATH, { value: 74.2 });

  expect(body.code).toBe('ambiguous_metric');
});

it('refuses a metric of a deleted dashboard', async () => {
  const { assistant } = await createAssistantFixture(server, {
    dashboards: [buildDashboard({ deletedAt: NOW })],
  });

  const { status } = await assistant.post(
    `/assistant/metrics/${METRIC_ID}/entries`,
    { value: 74.2 },
  );

  expect(status).toBe(404);
});
