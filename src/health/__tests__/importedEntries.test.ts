import { METRIC_ID } from '../../../test/builders';
import {
  buildHealthMetric,
  buildSample,
  buildSleep,
  createHealthFixture,
  getValuesByDate,
} from '../../../test/fixtures/createHealthFixture';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

async function importTodaysSteps(stepCount) {
  const fixture = createHealthFixture();
  fixture.health.addSample(
    'steps',
    buildSample(stepCount, '2027-01-09T08:00Z'),
  );
  await fixture.healthImport.linkMetric(METRIC_ID);
  return { ...fixture, entry: listVisibleEntries(fixture.device)[0] };
}

it('updates the one entry of a day from 4,300 to 9,000 steps', async () => {
  const { device, health, healthImport, entry } = await importTodaysSteps(4300);
  health.addSample('steps', buildSample(4700, '2027-01-09T09:00Z'));

  await healthImport.importAll();

  expect(listVisibleEntries(device)).toMatchObject([
    { id: entry.id, value: 9000, origin: 'health', externalId: '2027-01-09' },
  ]);
});

it('writes no entry in an identical repeat', async () => {
  const { device, healthImport } = await importTodaysSteps(4300);
  const writeSpy = jest.spyOn(device.platform.storage.entries, 'setString');

  await healthImport.importAll();

  expect(writeSpy).not.toHaveBeenCalled();
});

it('keeps a value that the user corrected', async () => {
  const { device, healthImport, entry } = await importTodaysSteps(4300);
  device.tracker.updateEntry(entry, { value: 5000 });

  await healthImport.importAll();

  expect(listVisibleValues(device)).toEqual([5000]);
});

it('does not restore a value that the user deleted', async () => {
  const { device, healthImport, entry } = await importTodaysSteps(4300);
  device.tracker.deleteEntry(entry);

  await healthImport.importAll();

  expect(listVisibleValues(device)).toEqual([]);
});

it.each([
  ['weight', 'lb', buildSample(74.2, '2027-01-09T07:00Z'), 163.583],
  ['weight', 'kg', buildSample(61.7000007629395, '2027-01-09T07:00Z'), 61.7],
  ['sleep', 'min', buildSleep('2027-01-08T23:00Z', '2027-01-09T06:20Z'), 440],
  ['steps', 'Schritte', buildSample(4300, '2027-01-09T08:00Z'), 4300],
])(
  'converts %s to the unit %s',
  async (healthType, unit, sample, expectedValue) => {
    const { device, health, healthImport } = createHealthFixture([
      buildHealthMetric(healthType, { unit }),
    ]);
    health.addSample(healthType, sample);

    await healthImport.linkMetric(METRIC_ID);

    expect(listVisibleValues(device)).toEqual([expectedValue]);
  },
);

it('stores a summer weigh-in with the summer offset', async () => {
  const { device, health, healthImport } = createHealthFixture([
    buildHealthMetric('weight'),
  ]);
  device.platform.locale.updateSettings({ timeZone: 'Europe/Berlin' });
  health.addSample('weight', buildSample(74, '2026-06-10T00:30+02:00'));

  await healthImport.linkMetric(METRIC_ID);

  expect(listVisibleEntries(device)).toMatchObject([
    { recordedAt: '2026-06-09T22:30:00.000Z', utcOffsetMinutes: 120 },
  ]);
});

it('does not split the night between two reads of the store', async () => {
  const { device, health, healthImport } = createHealthFixture([
    buildHealthMetric('sleep'),
  ]);
  // The first read covers the 31 days from December 10.
  health.addSample(
    'sleep',
    buildSleep('2026-12-09T22:00Z', '2026-12-09T23:30Z'),
  );
  health.addSample(
    'sleep',
    buildSleep('2026-12-10T00:00Z', '2026-12-10T06:00Z'),
  );

  await healthImport.linkMetric(METRIC_ID);

  expect(getValuesByDate(device)).toEqual({ '2026-12-10': 7.5 });
});
