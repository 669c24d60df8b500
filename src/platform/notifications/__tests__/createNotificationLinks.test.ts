import { loadNotifeeAdapter } from '../../../../test/fixtures/loadNotifeeAdapter';

const METRIC_URL = 'rangeline://metrics/1';
const ACTION_URL = 'rangeline://metrics/1/add';

// The events of NotifeeEventSubscriber.java and NotifeeCore+UNUserNotificationCenter.m.
const notification = {
  id: 'first',
  data: { url: METRIC_URL, actionUrl: ACTION_URL },
};
const DISMISSED = { type: 0, detail: { notification } };
const PRESS = {
  type: 1,
  detail: { notification, pressAction: { id: 'default' } },
};
const ACTION_PRESS = {
  type: 2,
  detail: { notification, pressAction: { id: 'add-value' } },
};
const DELIVERED = { type: 3, detail: { notification } };

function collectUrls(notifications) {
  const urls = [];
  notifications.onUrl(url => urls.push(url));
  return urls;
}

it.each([
  ['a press', PRESS, [METRIC_URL]],
  ['a press on the action', ACTION_PRESS, [ACTION_URL]],
  ['a delivery', DELIVERED, []],
  ['a dismissal', DISMISSED, []],
])('reports the deep links of %s', (_, event, expected) => {
  const { notifications, emitForegroundEvent } = loadNotifeeAdapter('ios');
  const urls = collectUrls(notifications);

  emitForegroundEvent(event);

  expect(urls).toEqual(expected);
});

it.each(['ios', 'android'])('reports a background press on %s', os => {
  const { notifications, emitBackgroundEvent } = loadNotifeeAdapter(os);
  const urls = collectUrls(notifications);

  emitBackgroundEvent(PRESS);

  expect(urls).toEqual([METRIC_URL]);
});

it('reports the same notification again a minute later', () => {
  const { notifications, clock, emitForegroundEvent } =
    loadNotifeeAdapter('ios');
  const urls = collectUrls(notifications);

  emitForegroundEvent(PRESS);
  clock.advanceTime(60_000);
  emitForegroundEvent(PRESS);

  expect(urls).toEqual([METRIC_URL, METRIC_URL]);
});

describe('at launch', () => {
  it('has no initial URL without a press', async () => {
    const { notifications } = loadNotifeeAdapter('ios');

    expect(await notifications.getInitialUrl()).toBeNull();
  });

  it('drops the event that repeats the initial notification', async () => {
    const { notifications, nativeModule, emitForegroundEvent } =
      loadNotifeeAdapter('ios');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS.detail);
    const urls = collectUrls(notifications);

    const initialUrl = await notifications.getInitialUrl();
    emitForegroundEvent(PRESS);

    expect(initialUrl).toBe(METRIC_URL);
    expect(urls).toEqual([]);
  });

  it('holds a press that arrives before the app listens', async () => {
    const { notifications, emitForegroundEvent } = loadNotifeeAdapter('ios');

    emitForegroundEvent(PRESS);

    expect(await notifications.getInitialUrl()).toBe(METRIC_URL);
  });

  it("prefers the action's event to Android's initial notification, which lacks it", async () => {
    const { notifications, nativeModule, emitBackgroundEvent } =
      loadNotifeeAdapter('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    emitBackgroundEvent(ACTION_PRESS);

    expect(await notifications.getInitialUrl()).toBe(ACTION_URL);
  });

  it("ignores an earlier activity's press that Android still reports", async () => {
    const { notifications, nativeModule, clock, emitBackgroundEvent } =
      loadNotifeeAdapter('android');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS.detail);
    emitBackgroundEvent(PRESS);

    clock.advanceTime(60_000);

    expect(await notifications.getInitialUrl()).toBeNull();
  });
});
