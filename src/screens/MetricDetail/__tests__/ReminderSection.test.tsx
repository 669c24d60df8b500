import { act, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/builders';
import {
  createReminderFixture,
  createReminderPlatform,
  listDueTimes,
} from '../../../../test/fixtures/createReminderFixture';
import { pressButton, toggleSwitch } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { renderMetric } from '../../../../test/fixtures/renderMetric';

it('schedules a reminder that is switched on', async () => {
  const platform = createReminderPlatform([
    buildReminder({ time: '18:00', enabled: false }),
  ]);
  await renderMetric({ platform });

  await toggleSwitch(/^Reminder at 6:00\sPM, Every day$/);

  expect(listDueTimes(platform)).toEqual(['2027-01-09T18:00:00.000Z']);
});

it('marks the reminder that exceeds the trigger limit', async () => {
  const platform = createReminderPlatform([
    buildReminder({ time: '12:00' }),
    buildReminder({ time: '20:00' }),
  ]);
  platform.notifications.maxTriggerCount = 1;

  await renderMetric({ platform });

  expect(
    await screen.findByRole('button', { name: /^8:00\sPM.*Not scheduled/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^This device cannot schedule/)).toBeOnTheScreen();
});

it('offers a retry when scheduling fails', async () => {
  const platform = createReminderPlatform([buildReminder({ time: '18:00' })]);
  jest
    .spyOn(platform.notifications, 'scheduleTriggers')
    .mockRejectedValueOnce(new Error('Database is locked'));
  await renderMetric({ platform });

  await pressButton('Try again');

  expect(listDueTimes(platform)).toEqual(['2027-01-09T18:00:00.000Z']);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

describe('a one-time reminder in the past', () => {
  beforeEach(() =>
    renderMetric({
      platform: createReminderPlatform([
        buildReminder({ rule: 'once', date: '2027-01-08' }),
      ]),
    }),
  );

  it('is shown as off', async () => {
    expect(await screen.findByText('This time has passed')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('opens the editor from its switch', async () => {
    await toggleSwitch(/Yesterday/);

    expect(
      screen.getByRole('heading', { name: 'Edit reminder' }),
    ).toBeOnTheScreen();
  });
});

describe('without the permission', () => {
  function renderDeniedReminder() {
    const platform = createReminderPlatform([buildReminder({ time: '18:00' })]);
    platform.notifications.setPermission('denied');
    return renderMetric({ platform });
  }

  it('links to the system settings', async () => {
    const { platform } = await renderDeniedReminder();

    await pressButton('Open settings');

    expect(platform.links.openedUrls).toEqual(['app-settings:']);
  });

  it('schedules on return once the permission is granted', async () => {
    const { platform } = await renderDeniedReminder();

    platform.notifications.setPermission('granted');
    await act(async () => platform.lifecycle.enterForeground());

    expect(listDueTimes(platform)).toEqual(['2027-01-09T18:00:00.000Z']);
    expect(screen.queryByText(/^Notifications are turned off/)).toBeNull();
  });
});

describe('a notification', () => {
  it('opens its metric from a cold start', async () => {
    const { platform } = await createReminderFixture([buildReminder()]);
    const { url } = platform.notifications.deliverNextTrigger();

    platform.notifications.setInitialUrl(url);
    await renderApp({ platform });

    expect(
      await screen.findByRole('heading', { name: 'Weight' }),
    ).toBeOnTheScreen();
  });

  it('opens the entry sheet from its action', async () => {
    const platform = createReminderPlatform([buildReminder()]);
    await renderApp({ platform });
    const { actionUrl } = platform.notifications.deliverNextTrigger();

    act(() => platform.notifications.pressNotification(actionUrl));

    expect(await screen.findByLabelText('Value')).toBeOnTheScreen();
  });
});
