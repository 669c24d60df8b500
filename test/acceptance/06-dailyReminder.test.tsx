import { act, screen } from '@testing-library/react-native';
import { pressButton, selectOption } from '../interactions';
import { renderMetric } from '../fixtures/renderMetric';

it('acceptance 6: a daily reminder arrives at 09:00, and a tap opens the metric', async () => {
  const { clock, notifications } = (await renderMetric()).platform;
  await pressButton('Add reminder');
  await selectOption('Daily');
  expect(
    screen.getByRole('button', { name: /^Time, 9:00\sAM$/ }),
  ).toBeOnTheScreen();
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.queryByRole('heading', { name: 'Weight' })).toBeNull();

  clock.setTime('2027-01-10T08:59Z');
  expect(notifications.deliverDueTriggers()).toEqual([]);
  clock.setTime('2027-01-10T09:00Z');
  const [notification] = notifications.deliverDueTriggers();
  expect(notification.title).toBe('Weight');

  act(() => notifications.pressNotification(notification.url));
  expect(
    await screen.findByRole('heading', { name: 'Weight' }),
  ).toBeOnTheScreen();
});
