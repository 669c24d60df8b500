import { METRIC_ID, NOW } from '../../../test/builders';
import {
  buildHealthMetric,
  buildSample,
  createHealthFixture,
  getValuesByDate,
} from '../../../test/fixtures/createHealthFixture';
import { createTestFormatter } from '../../../test/createTestFormatter';
import { describeLink } from '../describeLink';

const WEIGHT_ID = '00000000-0000-4000-8000-00000000a002';

function getNotice(metric, { health, healthImport }) {
  return describeLink(
    metric,
    healthImport.store.getState(),
    health.kind,
    createTestFormatter(),
  );
}

it('asks for access only to the linked type, and only when linking', async () => {
  const { health, healthImport } = createHealthFixture();

  await healthImport.linkMetric(METRIC_ID);
  await healthImport.importAll();

  expect(health.requestedTypes).toEqual(['steps']);
});

it('records the time of the last import', async () => {
  const { health, healthImport, getStatus } = createHealthFixture();
  health.addSample('steps', buildSample(4300, '2027-01-09T08:00Z'));

  await healthImport.linkMetric(METRIC_ID);

  expect(getStatus()).toMatchObject({ state: 'imported', lastImportedAt: NOW });
});

it.each([
  { deniedTypes: ['steps'] },
  { availability: 'unavailable' },
  { availability: 'updateRequired' },
])('reads nothing from a store with %j', async settings => {
  const { health, healthImport } = createHealthFixture();
  health.updateSettings(settings);

  await healthImport.linkMetric(METRIC_ID);
  await healthImport.importAll();

  expect(health.queries).toEqual([]);
});

it('imports weight although steps fail', async () => {
  const { device, health, healthImport, getStatus } = createHealthFixture([
    buildHealthMetric('steps'),
    buildHealthMetric('weight', { id: WEIGHT_ID }),
  ]);
  await healthImport.linkMetric(METRIC_ID);
  await healthImport.linkMetric(WEIGHT_ID);
  health.updateSettings({ failingTypes: ['steps'] });
  health.addSample('weight', buildSample(74.2, '2027-01-09T07:00Z'));

  await healthImport.importAll();

  expect(getStatus(METRIC_ID).state).toBe('failed');
  expect(getValuesByDate(device, WEIGHT_ID)).toEqual({ '2027-01-09': 74.2 });
});

it.each([
  [{ deniedTypes: ['steps'] }, 'No access', 'allowAccess'],
  [{ kind: 'appleHealth' }, 'No access or no data', 'openSettings'],
  [{ kind: 'healthConnect' }, 'No data', 'openSettings'],
  [{ failingTypes: ['steps'] }, 'Import failed', 'retry'],
  [{ availability: 'updateRequired' }, 'Update needed', 'update'],
  [{ availability: 'unavailable' }, 'Unavailable', null],
])(
  'describes a link to an empty store with %j as "%s"',
  async (settings, fullLabel, repair) => {
    const fixture = createHealthFixture();
    fixture.health.updateSettings(settings);

    await fixture.healthImport.linkMetric(METRIC_ID);

    expect(getNotice(buildHealthMetric(), fixture)).toMatchObject({
      fullLabel,
      repair,
    });
  },
);

it('names the start of an import that begins tomorrow', async () => {
  const metric = buildHealthMetric('steps', { importStartDate: '2027-01-10' });
  const fixture = createHealthFixture([metric]);

  await fixture.healthImport.linkMetric(METRIC_ID);

  expect(getNotice(metric, fixture).message).toMatch(
    'The import starts on January 10',
  );
});

it('does not offer to import on a device without a health store', async () => {
  const fixture = createHealthFixture();
  fixture.health.updateSettings({ availability: 'unavailable' });

  await fixture.healthImport.importAll();

  expect(getNotice(buildHealthMetric(), fixture)).toMatchObject({
    state: 'otherDevice',
    repair: null,
  });
});
