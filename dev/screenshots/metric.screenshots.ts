import {
  buildDailyEntries,
  buildDashboard,
  buildMetric,
  METRIC_ID,
} from '../../test/builders';
import type { Device } from '../../test/e2e/harness';
import { SAMPLE_IDS } from '../sampleData';
import { test } from './harness';

// In the stress data, these cover one value, equal, negative and no values.
const CHART_METRICS = [
  'sleep',
  'restingPulse',
  'running',
  'bodyFat',
  'savings',
  'spending',
  'debt',
  'power',
  'humidity',
  'water',
] as const;

async function scrollToHeading({ page }: Device, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

test('periods', async ({ openDevice, saveScreenshot, t }) => {
  for (const name of ['weight', 'steps'] as const) {
    const device = await openDevice({ path: `metrics/${SAMPLE_IDS[name]}` });
    await saveScreenshot(device, name);

    const chartName = t('metricDetail.statistics.lowest');
    await device.page.getByRole('img', { name: chartName }).click();
    await saveScreenshot(device, `${name}-selected`);

    for (const period of ['7D', '90D', '1Y', 'all'] as const) {
      await device.selectOption(t(`metricDetail.period.spoken.${period}`));
      await saveScreenshot(device, `${name}-${period}`);
    }
    await scrollToHeading(device, t('metricDetail.milestones.title'));
    await saveScreenshot(device, `${name}-values`);
  }
});

test('charts', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice();
  for (const name of CHART_METRICS) {
    await device.openLink(`metrics/${SAMPLE_IDS[name]}`);
    await saveScreenshot(device, `chart-${name}`);
  }
});

test('equal values and one value', async ({
  openDevice,
  saveScreenshot,
  t,
}) => {
  const device = await openDevice({
    dataSet: 'empty',
    rows: {
      dashboards: [buildDashboard()],
      metrics: [buildMetric()],
      entries: buildDailyEntries([
        72.4,
        null,
        72.4,
        ...Array(12).fill(null),
        72.4,
      ]),
    },
    path: `metrics/${METRIC_ID}`,
  });
  await saveScreenshot(device, 'chart-equal-values');

  await device.selectOption(t('metricDetail.period.spoken.7D'));
  await saveScreenshot(device, 'chart-one-value');
});

test('empty period', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({
    dataSet: 'stress',
    path: `metrics/${SAMPLE_IDS.bodyFat}`,
  });
  await device.selectOption(t('metricDetail.period.spoken.30D'));
  await saveScreenshot(device, 'chart-empty-period');
});

test('empty and removed', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({
    dataSet: 'empty',
    rows: { dashboards: [buildDashboard()], metrics: [buildMetric()] },
    path: `metrics/${METRIC_ID}`,
  });
  await saveScreenshot(device, 'no-values');

  await device.openLink(`metrics/${METRIC_ID}/add?entryId=unknown`);
  await saveScreenshot(device, 'entry-removed');

  await device.openLink(`metrics/${METRIC_ID}/milestone?milestoneId=unknown`);
  await saveScreenshot(device, 'milestone-removed');

  await device.openLink('metrics/unknown');
  await saveScreenshot(device, 'removed');
});

test('value sheet', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: `metrics/${SAMPLE_IDS.weight}` });
  await device.pressButton(t('metricDetail.addValue'));
  await saveScreenshot(device, 'entry-empty');

  await device.fillField(t('entry.value'), '74.0');
  await saveScreenshot(device, 'entry-typed');

  await device.fillField(t('entry.value'), '6:45');
  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'entry-invalid');

  await device.pressButton(t('common.close'));
  await device.pressButton(t('common.discard.confirm'));
  await device.pressButton(new RegExp(`^${t('common.time.today')}, `));
  await saveScreenshot(device, 'entry-edit');

  await device.pressButton(t('entry.delete'));
  await saveScreenshot(device, 'entry-undo');
});

test('daily total', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: `metrics/${SAMPLE_IDS.spending}` });
  await device.pressButton(t('metricDetail.addValue'));
  await device.fillField(t('entry.value'), '25');
  await saveScreenshot(device, 'entry-total');

  await device.pressButton(t('common.save'));
  await scrollToHeading(device, t('metricDetail.values.title'));
  await saveScreenshot(device, 'grouped-values');
});

test('milestone editor', async ({ openDevice, saveScreenshot, t }) => {
  const path = `metrics/${SAMPLE_IDS.weight}/milestone`;
  const device = await openDevice({ path });
  await saveScreenshot(device, 'milestone-new');

  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'milestone-invalid');

  await device.openLink(`${path}?milestoneId=${SAMPLE_IDS.weightMilestone}`);
  await saveScreenshot(device, 'milestone-edit');

  await device.pressButton(t('milestone.editor.delete'));
  await saveScreenshot(device, 'milestone-delete');
});
