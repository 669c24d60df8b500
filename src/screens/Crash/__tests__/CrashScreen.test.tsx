import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { renderMetric } from '../../../../test/fixtures/renderMetric';

jest.mock('../../MetricDetail/MetricOverview', () => ({
  MetricOverview() {
    throw new Error('Injected rendering failure');
  },
}));

it('leads to the dashboards, and not to the deep link that crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderMetric();

  await pressButton('Back to dashboards');

  expect(
    await screen.findByRole('button', { name: /^Fitness/ }),
  ).toBeOnTheScreen();
});
