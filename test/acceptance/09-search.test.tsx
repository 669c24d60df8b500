import { screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import { buildDashboard, buildMetric } from '../builders';
import { fillField, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

// The list mounts further rows on a timer, which would run outside `act`.
jest.useFakeTimers();

it('acceptance 9: searching three metrics for "wei" lists only Weight', async () => {
  const metrics = ['Weight', 'Steps', 'Sleep'].map(name =>
    buildMetric({ id: uuidv4(), name }),
  );
  await renderApp({ rows: { dashboards: [buildDashboard()], metrics } });

  await pressButton('Search metrics');
  await fillField('Search metrics', 'wei');

  expect(screen.getByText('Weight')).toBeOnTheScreen();
  expect(screen.queryByText('Steps')).toBeNull();
  expect(screen.queryByText('Sleep')).toBeNull();
});
