import { screen } from '@testing-library/react-native';
import { buildSample } from '../fixtures/createHealthFixture';
import { createTestPlatform } from '../createTestPlatform';
import { listVisibleValues } from '../fixtures/createTrackerFixture';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

it('acceptance 8: after two refreshes, the linked steps of each day appear once', async () => {
  const platform = createTestPlatform();
  platform.health.updateSettings({ hasGeneratedSamples: false });
  platform.health.addSample('steps', buildSample(8000, '2027-01-08T08:00Z'));
  platform.health.addSample('steps', buildSample(4300, '2027-01-09T08:00Z'));
  const { services } = await renderApp({ platform, path: 'health' });
  await pressButton('Track Steps');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Import now');
  await pressButton('Import now');

  expect(screen.getByText('4,300')).toBeOnTheScreen();
  expect(listVisibleValues(services)).toEqual([4300, 8000]);
});
