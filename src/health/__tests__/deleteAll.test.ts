import { METRIC_ID } from '../../../test/builders';
import { buildHealthMetric } from '../../../test/fixtures/createHealthFixture';
import { flushPromises } from '../../../test/fixtures/createSyncFixture';
import { createTrackerFixture } from '../../../test/fixtures/createTrackerFixture';
import { deleteAllData } from '../../backup/deleteAllData';
import { createServices } from '../../services/createServices';

it('leaves the storage empty after delete all in mid-import', async () => {
  const { platform } = createTrackerFixture({ metrics: [buildHealthMetric()] });
  const services = createServices(platform);
  platform.health.holdReads(1);
  services.healthImport.linkMetric(METRIC_ID);
  await flushPromises();

  await deleteAllData(services, 'device');
  platform.health.releaseReads();
  await flushPromises();

  expect(platform.storage.entries.listKeys()).toEqual([]);
  expect(platform.storage.records.listKeys()).toEqual([]);
});
