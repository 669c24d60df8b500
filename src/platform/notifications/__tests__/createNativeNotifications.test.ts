import { loadNotifeeAdapter } from '../../../../test/fixtures/loadNotifeeAdapter';

const LABELS = { channelName: 'Reminders', actionTitle: 'Add value' };
const { signal } = new AbortController();
// Notifee compares `dueAt` with the system clock.
const TRIGGER = {
  id: 'first',
  title: 'Weight',
  body: 'Time to check in.',
  url: 'rangeline://metrics/1',
  actionUrl: 'rangeline://metrics/1/add',
  dueAt: '2100-01-01T00:00:00.000Z',
  repeatInterval: null,
};

async function scheduleTrigger(os, overrides = {}) {
  const { notifications, nativeModule } = loadNotifeeAdapter(os);
  await notifications.scheduleTriggers(
    [{ ...TRIGGER, ...overrides }],
    LABELS,
    signal,
  );
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { nativeModule, notification, trigger };
}

it.each([
  ['NOT_DETERMINED', -1, false],
  ['DENIED', 0, false],
  ['AUTHORIZED', 1, true],
  ['PROVISIONAL', 2, true],
])(
  'reads the status %s (%i) as permission %s',
  async (_, authorizationStatus, expected) => {
    const { notifications, nativeModule } = loadNotifeeAdapter('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await notifications.hasPermission()).toBe(expected);
  },
);

it.each([
  [null, -1],
  ['daily', 1],
  ['weekly', 2],
])(
  'passes the interval %s as repeatFrequency %i',
  async (repeatInterval, repeatFrequency) => {
    const { trigger } = await scheduleTrigger('ios', { repeatInterval });

    expect(trigger).toMatchObject({
      type: 0,
      timestamp: 4102444800000,
      repeatFrequency,
    });
  },
);

it('stores both deep links in the notification', async () => {
  const { notification } = await scheduleTrigger('ios');

  expect(notification.data).toEqual({
    url: 'rangeline://metrics/1',
    actionUrl: 'rangeline://metrics/1/add',
  });
});

it('schedules the other triggers when one is in the past', async () => {
  const { notifications, nativeModule } = loadNotifeeAdapter('ios');
  const triggers = [
    { ...TRIGGER, dueAt: '2000-01-01T00:00:00.000Z' },
    { ...TRIGGER, id: 'second' },
  ];

  await expect(
    notifications.scheduleTriggers(triggers, LABELS, signal),
  ).rejects.toThrow('must be in the future');
  expect(nativeModule.createTriggerNotification.mock.lastCall[0].id).toBe(
    'second',
  );
});

it('schedules no further trigger after an abort', async () => {
  const { notifications, nativeModule } = loadNotifeeAdapter('ios');
  const controller = new AbortController();
  nativeModule.createTriggerNotification.mockImplementation(async () =>
    controller.abort(),
  );

  await notifications.scheduleTriggers(
    [TRIGGER, { ...TRIGGER, id: 'second' }],
    LABELS,
    controller.signal,
  );

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
])('keeps markup in a title as text on %s', async (os, expected) => {
  const { notification } = await scheduleTrigger(os, { title: 'R&D <b>' });

  expect(notification.title).toBe(expected);
});

describe('on Android', () => {
  it('has no permission while the channel is blocked', async () => {
    const { notifications, nativeModule } = loadNotifeeAdapter('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.hasPermission()).toBe(false);
  });

  it('uses the alarm type SET_AND_ALLOW_WHILE_IDLE (1)', async () => {
    const { trigger } = await scheduleTrigger('android');

    expect(trigger.alarmManager).toEqual({ type: 1 });
  });

  it('posts to a channel with sound', async () => {
    const { notification, nativeModule } = await scheduleTrigger('android');

    expect(notification.android.channelId).toBe('reminders');
    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'reminders',
      name: 'Reminders',
      sound: 'default',
    });
  });

  it('launches the app from the notification and from its action', async () => {
    const { notification } = await scheduleTrigger('android');

    expect(notification.android).toMatchObject({
      pressAction: { launchActivity: 'default' },
      actions: [
        {
          title: 'Add value',
          pressAction: { id: 'add-value', launchActivity: 'default' },
        },
      ],
    });
  });

  it('cancels with the type TRIGGER (2), which keeps displayed notifications', async () => {
    const { notifications, nativeModule } = loadNotifeeAdapter('android');

    await notifications.cancelTriggers(['first']);

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['first'],
      2,
      null,
    );
  });
});

describe('on iOS', () => {
  it('asks for alerts and sound, but no badge', async () => {
    const { notifications, nativeModule } = loadNotifeeAdapter('ios');

    await notifications.requestPermission();

    expect(nativeModule.requestPermission.mock.lastCall[0]).toMatchObject({
      alert: true,
      sound: true,
      badge: false,
    });
  });

  it('posts in a category whose action opens the app', async () => {
    const { notification, nativeModule } = await scheduleTrigger('ios');

    expect(notification.ios.categoryId).toBe('reminder');
    expect(
      nativeModule.setNotificationCategories.mock.lastCall[0],
    ).toMatchObject([
      {
        id: 'reminder',
        actions: [{ id: 'add-value', title: 'Add value', foreground: true }],
      },
    ]);
  });
});
