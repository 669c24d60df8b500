import { signInSubscriber } from '../../test/e2e/accountActions';
import { SAMPLE_IDS } from '../sampleData';
import { linkSampleMetrics, serveConnections } from './connectionScenes';
import { test } from './harness';

test('new metric', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({
    path: `metric-editor?dashboardId=${SAMPLE_IDS.fitness}`,
  });
  await saveScreenshot(device, 'new');

  await device.fillField(t('metricEditor.rangeMin'), '80');
  await device.fillField(t('metricEditor.rangeMax'), '75');
  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'errors');

  await device.selectOption(t('metricEditor.source.kinds.external'));
  await device.getButton(/^Dashboard, /).scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'no-service');

  await device.pressButton(/^Dashboard, /);
  await saveScreenshot(device, 'dashboard-picker');
});

test('linked metric', async ({ openDevice, saveScreenshot, backend, t }) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  await linkSampleMetrics(device);
  await serveConnections(device, { 'demo-scale': {}, 'demo-tracker': {} });
  await device.openLink(`metric-editor?metricId=${SAMPLE_IDS.weight}`);
  await saveScreenshot(device, 'linked');

  await device.pressButton(/^Demo Scale · Body weight/);
  await saveScreenshot(device, 'source-picker');

  await device.pressButton(t('common.cancel'));
  await device.selectOption(t('metricEditor.source.kinds.manual'));
  await device.fillField(t('metricEditor.unit'), 'lb');
  await saveScreenshot(device, 'unit-changed');

  await device.pressButton(t('metricEditor.delete.action'));
  await saveScreenshot(device, 'delete');
});

test('track with an existing metric', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ dataSet: 'sample' });
  await signInSubscriber(device, backend);
  await serveConnections(device, { 'demo-scale': {} });
  await device.openLink('connections/demo-scale');
  await device.pressButton(t('sources.track.title', { name: 'Body weight' }));
  await saveScreenshot(device, 'track');

  await device.pressButton(/ kg$/);
  await saveScreenshot(device, 'track-existing');

  await device.selectOption(t('metricEditor.aggregation.sum'));
  await device.selectOption('st');
  await saveScreenshot(device, 'track-warnings');
});
