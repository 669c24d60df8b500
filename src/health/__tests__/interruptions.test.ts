import { DASHBOARD_ID, METRIC_ID } from '../../../test/builders';
import {
  buildSample,
  createHealthFixture,
} from '../../../test/fixtures/createHealthFixture';
import { flushPromises } from '../../../test/fixtures/createSyncFixture';
import { listVisibleValues } from '../../../test/fixtures/createTrackerFixture';

/** Today's 4,300 steps are imported; June's 8,000 are not read yet. */
async function startHeldImport() {
  const fixture = createHealthFixture();
  const { health, healthImport } = fixture;
  const stopService = healthImport.start();
  health.addSample('steps', buildSample(4300, '2027-01-09T08:00Z'));
  health.addSample('steps', buildSample(8000, '2026-06-01T08:00Z'));
  health.holdReads(1);
  healthImport.linkMetric(METRIC_ID);
  await flushPromises();

  async function finishReads() {
    health.releaseReads();
    await flushPromises();
  }

  return { ...fixture, ...fixture.device, stopService, finishReads };
}

it('reports progress and has the newest values first', async () => {
  const { device, getStatus } = await startHeldImport();

  expect(getStatus()).toMatchObject({
    state: 'importing',
    progressFraction: 1 / 12,
  });
  expect(listVisibleValues(device)).toEqual([4300]);
});

it.each([
  [
    'an unlink',
    ({ tracker }) =>
      tracker.updateMetric(METRIC_ID, { source: 'manual', sourceRef: null }),
  ],
  [
    'a change of the type',
    ({ tracker }) => tracker.updateMetric(METRIC_ID, { sourceRef: 'workouts' }),
  ],
  [
    'the deletion of the metric',
    ({ tracker }) => tracker.deleteMetric(METRIC_ID),
  ],
  [
    'the deletion of the dashboard',
    ({ tracker }) => tracker.deleteDashboard(DASHBOARD_ID),
  ],
  [
    'the pause that precedes delete all',
    ({ healthImport }) => healthImport.pauseImports(),
  ],
  ['the service stops', ({ stopService }) => stopService()],
])('writes nothing after %s in mid-import', async (_, interruptImport) => {
  const fixture = await startHeldImport();
  const { storage } = fixture.platform;
  interruptImport(fixture);
  await flushPromises();
  const writeCount = storage.getWriteCount();

  await fixture.finishReads();
  await fixture.healthImport.importAll();

  expect(storage.getWriteCount()).toBe(writeCount);
});

it('keeps the values and removes the link after an unlink', async () => {
  const { device, getStatus, finishReads } = await startHeldImport();

  device.tracker.updateMetric(METRIC_ID, { source: 'manual', sourceRef: null });
  await finishReads();

  expect(listVisibleValues(device)).toEqual([4300]);
  expect(getStatus()).toBeUndefined();
});

it('completes the history after a pause ends', async () => {
  const { device, healthImport, finishReads } = await startHeldImport();
  const resumeImports = healthImport.pauseImports();

  resumeImports();
  await finishReads();

  expect(listVisibleValues(device)).toEqual([4300, 8000]);
});

it('does not take the empty results of a locked iPhone for the history', async () => {
  const { device, platform, health, finishReads } = await startHeldImport();
  platform.lifecycle.enterBackground();
  health.updateSettings({ deniedTypes: ['steps'] });
  await finishReads();

  health.updateSettings({ deniedTypes: [] });
  platform.lifecycle.enterForeground();
  await flushPromises();

  expect(listVisibleValues(device)).toEqual([4300, 8000]);
});

it('joins a running import instead of reading twice', async () => {
  const { health, healthImport, finishReads } = await startHeldImport();

  healthImport.importAll();
  await finishReads();

  expect(health.queries).toHaveLength(12);
});

it('reports a failed write, and completes the history at the next import', async () => {
  const { device, platform, healthImport, getStatus, finishReads } =
    await startHeldImport();
  platform.storage.failAfterWrites(0);
  await finishReads();
  expect(getStatus().state).toBe('failed');

  platform.storage.stopFailing();
  await healthImport.importAll();

  expect(listVisibleValues(device)).toEqual([4300, 8000]);
});
