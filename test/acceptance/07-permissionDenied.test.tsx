import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderMetric } from '../fixtures/renderMetric';

it('acceptance 7: without the permission, saving a reminder shows a banner and schedules nothing', async () => {
  const { notifications } = (await renderMetric()).platform;
  notifications.setPermission('denied');

  await pressButton('Add reminder');
  await pressButton('Save');

  expect(
    await screen.findByText(/^Notifications are turned off/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Every day')).toBeOnTheScreen();
  expect(notifications.listTriggers()).toEqual([]);
});
