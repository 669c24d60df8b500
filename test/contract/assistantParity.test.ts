import {
  calculateMilestoneProgress,
  createEntryTime,
  findStreak,
  generateInsights,
  summarizeMetric,
  type RowSet,
} from '@rangeline/core';
import fc from 'fast-check';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import {
  buildDailyEntries,
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
  NOW,
} from '../builders';
import { createTestPlatform } from '../createTestPlatform';
import { createAssistantFixture } from '../server/assistantFixture';
import { startTestServer, type TestServer } from '../server/testServer';

// The app applies core's rules to a whole history, and the server to the days that it selects.

const HOUR_MS = 60 * 60_000;

interface Scenario extends Partial<RowSet> {
  now: string;
  timeZone: string;
}

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function readFromApp({ now, timeZone, ...rows }: Scenario) {
  const { tracker, calendar } = createDeviceServices(
    createTestPlatform({ now, locale: { timeZone } }),
  );
  tracker.storeRows({ dashboards: [buildDashboard()], ...rows });
  const { currentDate } = calendar.store.getState();
  const { trackedMetrics } = tracker.store.getState();
  const [{ metric, milestones, dailyValues }] = trackedMetrics;
  const { current, previous, rangeStatus, trend } = summarizeMetric(
    metric,
    dailyValues,
    currentDate,
  );
  return {
    currentDate,
    currentValue: current?.value ?? null,
    previousValue: previous?.value ?? null,
    rangeStatus,
    trend,
    streak: findStreak(dailyValues, metric, currentDate),
    milestones: milestones.map(milestone => {
      const { status, pace, expectedValue, projectedDate } =
        calculateMilestoneProgress(milestone, dailyValues, currentDate);
      return { status, pace, expectedValue, projectedDate };
    }),
    insights: generateInsights(trackedMetrics, currentDate).map(({ type }) => ({
      type,
    })),
  };
}

async function readFromAssistant(scenario: Scenario) {
  const { assistant } = await createAssistantFixture(server, scenario);
  const { metrics } = (await assistant.get('/assistant/metrics')).body;
  const { currentDate, streak, milestones } = (
    await assistant.get('/assistant/metrics/weight')
  ).body;
  const { insights } = (await assistant.get('/assistant/insights')).body;
  return { ...metrics[0], currentDate, streak, milestones, insights };
}

it.each([
  ['Pacific/Pago_Pago', '2027-01-09T10:59:59.000Z', '2027-01-08', 'active'],
  ['Pacific/Pago_Pago', '2027-01-09T11:00:00.000Z', '2027-01-09', 'missed'],
  ['Pacific/Kiritimati', '2027-01-08T09:59:59.000Z', '2027-01-08', 'active'],
  ['Pacific/Kiritimati', '2027-01-08T10:00:00.000Z', '2027-01-09', 'missed'],
])(
  'agrees with the app around midnight in %s, at %s',
  async (timeZone, now, currentDate, status) => {
    const entries = Array.from({ length: 100 }, (_entry, index) =>
      buildEntry({
        value: 74 + index / 10,
        ...createEntryTime(
          new Date(Date.parse(now) - index * 5 * HOUR_MS),
          timeZone,
        ),
      }),
    );
    const milestones = [buildMilestone({ targetDate: '2027-01-08' })];
    const scenario = {
      now,
      timeZone,
      metrics: [buildMetric({ aggregation: 'avg' })],
      milestones,
      entries,
    };

    const reading = await readFromAssistant(scenario);

    expect(reading).toMatchObject(readFromApp(scenario));
    expect(reading).toMatchObject({ currentDate, milestones: [{ status }] });
  },
);

it.each([14, 15, 61, 62, 365, 366, 400])(
  'agrees with the app on %i days in range that end yesterday',
  async dayCount => {
    const scenario = {
      now: NOW,
      timeZone: 'UTC',
      metrics: [buildMetric({ rangeMax: 75 })],
      entries: buildDailyEntries([...Array(dayCount).fill(74), null]),
    };
    const { streak } = readFromApp(scenario);

    expect(await readFromAssistant(scenario)).toMatchObject({
      streak,
      insights: [{ streak }],
    });
  },
);

it('agrees with the app on random histories with gaps and mixed offsets', async () => {
  const entryArbitrary = fc.record({
    value: fc.integer({ min: 69, max: 85 }),
    ageHours: fc.oneof(
      fc.integer({ min: -24, max: 100 }),
      fc.integer({ min: 0, max: 500 }),
    ),
    utcOffsetMinutes: fc.constantFrom(-1080, -660, 0, 840, 1080),
  });
  const agreesWithApp = fc.asyncProperty(
    fc.array(entryArbitrary, { maxLength: 40, size: 'max' }),
    fc.constantFrom(0, 300, 9000),
    fc.constantFrom('last', 'sum', 'avg'),
    async (samples, gapHours, aggregation) => {
      const entries = samples.map(({ ageHours, ...fields }) => {
        const recordedMs = Date.parse(NOW) - (gapHours + ageHours) * HOUR_MS;
        return buildEntry({
          ...fields,
          recordedAt: new Date(recordedMs).toISOString(),
        });
      });
      const metrics = [buildMetric({ aggregation, rangeMin: 71 })];
      const scenario = {
        now: NOW,
        timeZone: 'UTC',
        metrics,
        milestones: [buildMilestone()],
        entries,
      };

      expect(await readFromAssistant(scenario)).toMatchObject(
        readFromApp(scenario),
      );
    },
  );

  await fc.assert(agreesWithApp, { seed: 20270109, numRuns: 40 });
});
