import { METRIC_ID } from '../../../test/builders';
import {
  buildHealthMetric,
  buildSample,
  buildSleep,
  createHealthFixture,
  getValuesByDate,
} from '../../../test/fixtures/createHealthFixture';
import { flushPromises } from '../../../test/fixtures/createSyncFixture';
import { createHealthImport } from '../createHealthImport';

function addSteps(health, stepsByDate) {
  for (const [date, stepCount] of Object.entries(stepsByDate)) {
    health.addSample('steps', buildSample(stepCount, `${date}T08:00Z`));
  }
}

it('imports a year at first', async () => {
  const { device, health, healthImport } = createHealthFixture();
  addSteps(health, { '2026-01-08': 1, '2026-01-09': 2, '2027-01-09': 3 });

  await healthImport.linkMetric(METRIC_ID);

  expect(getValuesByDate(device)).toEqual({ '2026-01-09': 2, '2027-01-09': 3 });
});

it('continues seven days before the last import at the next launch', async () => {
  const { device, health, healthImport } = createHealthFixture();
  addSteps(health, { '2027-01-09': 3 });
  await healthImport.linkMetric(METRIC_ID);
  addSteps(health, { '2027-01-01': 1, '2027-01-02': 2, '2027-03-01': 4 });
  device.platform.clock.setTime('2027-03-01T12:00Z');

  const restartedDevice = device.restartDevice();
  createHealthImport(restartedDevice).start();
  await flushPromises();

  expect(getValuesByDate(restartedDevice)).toEqual({
    '2027-01-02': 2,
    '2027-01-09': 3,
    '2027-03-01': 4,
  });
});

it('imports on a return to the foreground', async () => {
  const { device, health, healthImport } = createHealthFixture();
  healthImport.start();
  await healthImport.linkMetric(METRIC_ID);
  addSteps(health, { '2027-01-09': 3 });

  device.platform.lifecycle.enterForeground();
  await flushPromises();

  expect(getValuesByDate(device)).toEqual({ '2027-01-09': 3 });
});

it('never imports a day before importStartDate', async () => {
  const { device, health, healthImport } = createHealthFixture([
    buildHealthMetric('steps', { importStartDate: '2027-01-08' }),
  ]);
  addSteps(health, { '2027-01-07': 1, '2027-01-08': 2 });

  await healthImport.linkMetric(METRIC_ID);
  await healthImport.importAll();

  expect(getValuesByDate(device)).toEqual({ '2027-01-08': 2 });
});

it.each(['appleHealth', 'healthConnect'])(
  'imports the history when %s grants access later',
  async kind => {
    const { device, health, healthImport } = createHealthFixture();
    addSteps(health, { '2026-06-01': 1 });
    health.updateSettings({ kind, deniedTypes: ['steps'] });
    await healthImport.linkMetric(METRIC_ID);

    health.updateSettings({ deniedTypes: [] });
    await healthImport.importAll();

    expect(getValuesByDate(device)).toEqual({ '2026-06-01': 1 });
  },
);

it.each(['appleHealth', 'healthConnect'])(
  'fills the weeks in which %s denied access',
  async kind => {
    const { device, health, healthImport } = createHealthFixture();
    addSteps(health, { '2027-01-09': 1, '2027-01-20': 2 });
    await healthImport.linkMetric(METRIC_ID);
    health.updateSettings({ kind, deniedTypes: ['steps'] });
    device.platform.clock.setTime('2027-03-01T12:00Z');
    await healthImport.importAll();

    health.updateSettings({ deniedTypes: [] });
    await healthImport.importAll();

    expect(getValuesByDate(device)).toEqual({
      '2027-01-09': 1,
      '2027-01-20': 2,
    });
  },
);

it('keeps a night on its day after a flight from Berlin to Los Angeles', async () => {
  const { device, health, healthImport } = createHealthFixture([
    buildHealthMetric('sleep'),
  ]);
  const { locale } = device.platform;
  locale.updateSettings({ timeZone: 'Europe/Berlin' });
  health.addSample(
    'sleep',
    buildSleep('2027-01-07T23:00+01:00', '2027-01-08T06:00+01:00'),
  );
  await healthImport.linkMetric(METRIC_ID);

  locale.updateSettings({ timeZone: 'America/Los_Angeles' });
  await healthImport.importAll();
  await healthImport.importAll();

  expect(getValuesByDate(device)).toEqual({ '2027-01-08': 7 });
});
