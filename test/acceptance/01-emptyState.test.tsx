import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

it('acceptance 1: a fresh install shows the empty state and has no data', async () => {
  const { services, platform } = await renderApp();

  expect(
    screen.getByRole('button', { name: 'Create your first dashboard' }),
  ).toBeOnTheScreen();
  expect(services.tracker.store.getState()).toEqual({
    dashboards: [],
    trackedMetrics: [],
  });
  expect(platform.storage.entries.listKeys()).toEqual([]);
});
