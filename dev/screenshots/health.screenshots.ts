import {
  SAMPLE_UNITS,
  type HealthType,
} from '../../src/platform/health/HealthStore';
import type { Device } from '../../test/e2e/harness';
import {
  changeHealthStore,
  holdHealthReads,
} from '../../test/e2e/healthActions';
import { SAMPLE_IDS } from '../sampleData';
import { test } from './harness';

interface SampleLink {
  metricId: string;
  healthType: HealthType;
  importStartDate?: string;
  isOnOtherDevice?: boolean;
}

const WEIGHT: SampleLink = {
  metricId: SAMPLE_IDS.weight,
  healthType: 'weight',
};
const STEPS: SampleLink = { metricId: SAMPLE_IDS.steps, healthType: 'steps' };
const SLEEP: SampleLink = { metricId: SAMPLE_IDS.sleep, healthType: 'sleep' };
const PULSE: SampleLink = {
  metricId: SAMPLE_IDS.restingPulse,
  healthType: 'restingHeartRate',
};

async function linkMetric(
  device: Device,
  sampleLink: SampleLink,
): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(
    async (
      { services },
      { metricId, healthType, isOnOtherDevice, ...fields },
    ) => {
      services.tracker.updateMetric(metricId, {
        ...fields,
        source: 'health',
        sourceRef: healthType,
      });
      if (!isOnOtherDevice) {
        await services.healthImport.linkMetric(metricId);
      }
    },
    {
      unit: SAMPLE_UNITS[sampleLink.healthType],
      importStartDate: '2027-01-09',
      ...sampleLink,
    },
  );
}

test('first link', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'health' });
  await saveScreenshot(device, 'not-linked');

  await device.pressButton(
    t('sources.track.title', { name: t('health.types.steps') }),
  );
  await saveScreenshot(device, 'track-sheet');

  await device.pressButton(new RegExp(t('sources.track.newMetric')));
  await saveScreenshot(device, 'track-editor');

  await holdHealthReads(device, 7);
  await device.pressButton(t('common.save'));
  await device.page.locator('[aria-valuenow="58"]').last().waitFor();
  await saveScreenshot(device, 'detail-importing');

  await device.pressButton(t('common.back'));
  await saveScreenshot(device, 'importing');
});

test('linked types', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'settings' });
  await linkMetric(device, STEPS);
  await linkMetric(device, WEIGHT);
  await saveScreenshot(device, 'settings-row');

  await device.openLink('health');
  await saveScreenshot(device, 'linked');

  await changeHealthStore(device, { availability: 'updateRequired' });
  await saveScreenshot(device, 'update-required');

  await changeHealthStore(device, { availability: 'unavailable' });
  await saveScreenshot(device, 'unavailable');

  await changeHealthStore(device, {
    availability: 'available',
    deniedTypes: ['steps'],
    failingTypes: ['weight'],
  });
  await saveScreenshot(device, 'no-access-and-failed');

  await device.openLink(`metrics/${SAMPLE_IDS.steps}`);
  await saveScreenshot(device, 'detail-no-access');
});

test('links without values', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'health' });
  await changeHealthStore(device, { hasGeneratedSamples: false });
  await linkMetric(device, PULSE);
  await linkMetric(device, { ...SLEEP, importStartDate: '2027-01-10' });
  await saveScreenshot(device, 'no-data-and-scheduled');

  await changeHealthStore(device, { kind: 'appleHealth' });
  await linkMetric(device, { ...WEIGHT, isOnOtherDevice: true });
  await saveScreenshot(device, 'other-device-and-hidden-denial');

  await device.openLink(`dashboards/${SAMPLE_IDS.fitness}`);
  await saveScreenshot(device, 'tiles');

  await device.openLink(`metrics/${SAMPLE_IDS.weight}`);
  await saveScreenshot(device, 'detail-other-device');
});
