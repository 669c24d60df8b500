import {
  buildDailyEntries,
  buildEntry,
  buildMetric,
} from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

const VALUES_PATH = '/assistant/metrics/weight/values';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('returns the recorded days of the period, both ends included', async () => {
  const { assistant } = await createAssistantFixture(server, {
    entries: buildDailyEntries([1, 4, null, 10, 2]),
  });

  const { body } = await assistant.get(
    `${VALUES_PATH}?startDate=2027-01-06&endDate=2027-01-08`,
  );

  expect(body.values).toEqual([
    { date: '2027-01-06', value: 4 },
    { date: '2027-01-08', value: 10 },
  ]);
});

it.each(['', '?startDate=&endDate='])(
  'defaults to the last 30 days with the query "%s"',
  async query => {
    const { assistant } = await createAssistantFixture(server);

    expect((await assistant.get(VALUES_PATH + query)).body).toMatchObject({
      startDate: '2026-12-11',
      endDate: '2027-01-09',
    });
  },
);

it('has the statistics of the values', async () => {
  const { assistant } = await createAssistantFixture(server, {
    entries: buildDailyEntries([0.1, null, 0.2]),
  });

  expect((await assistant.get(VALUES_PATH)).body.statistics).toEqual({
    min: 0.1,
    max: 0.2,
    average: 0.15,
    sum: 0.3,
  });
});

it("sums a day by each entry's own offset", async () => {
  const { assistant } = await createAssistantFixture(server, {
    metrics: [buildMetric({ aggregation: 'sum' })],
    entries: [
      buildEntry({
        value: 1,
        recordedAt: '2027-01-04T10:00:00.000Z',
        utcOffsetMinutes: 840,
      }),
      buildEntry({
        value: 2,
        recordedAt: '2027-01-06T10:59:00.000Z',
        utcOffsetMinutes: -660,
      }),
      buildEntry({
        value: 40,
        recordedAt: '2027-01-05T10:00:00.000Z',
        utcOffsetMinutes: 840,
      }),
    ],
  });

  const { body } = await assistant.get(
    `${VALUES_PATH}?startDate=2027-01-05&endDate=2027-01-05`,
  );

  expect(body.values).toEqual([{ date: '2027-01-05', value: 3 }]);
});

it('returns the newest 500 of 501 values, and where to read on', async () => {
  const { assistant } = await createAssistantFixture(server, {
    entries: buildDailyEntries(Array(501).fill(74)),
  });

  const { body } = await assistant.get(`${VALUES_PATH}?startDate=1900-01-01`);

  expect(body.values).toHaveLength(500);
  expect(body.values[0].date).toBe('2025-08-28');
  expect(body).toMatchObject({ isTruncated: true, nextEndDate: '2025-08-27' });
});

it('returns sparse values of the longest period in one response', async () => {
  const { assistant } = await createAssistantFixture(server, {
    entries: [
      buildEntry({ value: 3.4, recordedAt: '1980-05-01T08:00:00.000Z' }),
      buildEntry({ value: 74.2 }),
    ],
  });

  const { body } = await assistant.get(
    `${VALUES_PATH}?startDate=1900-01-01&endDate=9998-12-31`,
  );

  expect(body).toMatchObject({
    isTruncated: false,
    values: [{ value: 3.4 }, { value: 74.2 }],
  });
});

it.each([
  [
    'startDate=2027-02-01',
    'startDate (2027-02-01) must not be after endDate (2027-01-09). Today is 2027-01-09.',
  ],
  ['startDate=2026-02-30', 'startDate: Invalid ISO date'],
  ['endDate=2027-01-01T00:00Z', 'endDate: Expected YYYY-MM-DD, without a time'],
  [
    'from=2027-01-01',
    'querystring: Unknown field "from". The fields are: startDate, endDate',
  ],
])('refuses %s', async (query, message) => {
  const { assistant } = await createAssistantFixture(server);

  expect(await assistant.get(`${VALUES_PATH}?${query}`)).toMatchObject({
    status: 400,
    body: { message },
  });
});
