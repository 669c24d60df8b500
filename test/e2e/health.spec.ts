import { buildSample } from '../createHealthFixture';
import { expect, test } from './harness';
import { changeHealthStore } from './healthActions';

test('a steps link survives a restart and imports at the launch', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: 'health' });
  await changeHealthStore(device, {
    hasGeneratedSamples: false,
    addedSamples: { steps: [buildSample(4300, '2027-01-09T08:00Z')] },
  });
  await device.pressButton('Track Steps');
  await device.pressButton('Save');
  await device.getButton('Add value').waitFor();
  await device.pressButton('Back');
  await expect(device.getText('Active')).toBeVisible();
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ fakes }, sample) => fakes.health.addSample('steps', sample),
    buildSample(4700, '2027-01-09T09:00Z'),
  );

  await device.restartApp();

  await expect(device.getText('9,000')).toBeVisible();
});
