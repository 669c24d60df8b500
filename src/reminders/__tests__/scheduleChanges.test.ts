import { buildReminder, DASHBOARD_ID, METRIC_ID } from '../../../test/builders';
import {
  createReminderFixture,
  listDueTimes,
  startScheduler,
} from '../../../test/fixtures/createReminderFixture';
import {
  addValue,
  createSyncFixture,
  flushPromises,
  launchDevice,
} from '../../../test/fixtures/createSyncFixture';

it('has one trigger after a reminder is saved twice and the app relaunches', async () => {
  const { platform, reminders } = await createReminderFixture([]);
  const reminder = buildReminder({ rule: 'daily', time: '09:00' });

  reminders.saveReminders([reminder]);
  await flushPromises();
  reminders.saveReminders([reminder]);
  await startScheduler(launchDevice(platform));

  expect(listDueTimes(platform)).toEqual(['2027-01-10T09:00:00.000Z']);
});

it('keeps a reminder on Wednesday when its time changes beside one on Sunday', async () => {
  const wednesday = buildReminder({ rule: 'weekly', weekdays: [3] });
  const sunday = buildReminder({ rule: 'weekly', weekdays: [0] });
  const { platform, reminders } = await createReminderFixture([
    wednesday,
    sunday,
  ]);

  reminders.saveReminders([{ ...wednesday, time: '18:30' }]);
  await flushPromises();

  expect(listDueTimes(platform)).toEqual([
    '2027-01-10T09:00:00.000Z',
    '2027-01-13T18:30:00.000Z',
  ]);
});

it('cancels at launch the triggers of reminders that are no longer stored', async () => {
  const { platform } = await createReminderFixture([buildReminder()]);

  platform.storage.records.clearAll();
  await startScheduler(launchDevice(platform));

  expect(listDueTimes(platform)).toEqual([]);
});

describe.each([
  ['metric', tracker => tracker.deleteMetric(METRIC_ID)],
  ['dashboard', tracker => tracker.deleteDashboard(DASHBOARD_ID)],
])('deleting the %s', (_, deleteRow) => {
  it('on this device cancels its reminders', async () => {
    const { platform, tracker } = await createReminderFixture([
      buildReminder(),
    ]);

    deleteRow(tracker);
    await flushPromises();

    expect(listDueTimes(platform)).toEqual([]);
  });

  it('on another device cancels its reminders after a sync', async () => {
    const { device, addDevice } = await createSyncFixture();
    const otherDevice = await addDevice();
    const { platform, reminders, scheduler } = await startScheduler(device);
    reminders.saveReminders([buildReminder()]);
    await scheduler.requestPermission();
    expect(listDueTimes(platform)).toHaveLength(1);

    deleteRow(otherDevice.tracker);
    await otherDevice.sync.syncNow();
    await device.sync.syncNow();
    await flushPromises();

    expect(listDueTimes(platform)).toEqual([]);
  });
});

it('renames the notification with its metric', async () => {
  const { platform, tracker } = await createReminderFixture([buildReminder()]);

  tracker.updateMetric(METRIC_ID, { name: 'Body weight' });
  await flushPromises();

  expect(platform.notifications.listTriggers()).toMatchObject([
    { title: 'Body weight' },
  ]);
});

it('translates the notification when the language changes', async () => {
  const { platform, preferences } = await createReminderFixture([
    buildReminder(),
  ]);

  preferences.updatePreferences({ language: 'de' });
  await flushPromises();

  expect(platform.notifications.listTriggers()).toMatchObject([
    { body: 'Wie sieht es aus? Trage deinen neuesten Wert ein.' },
  ]);
});

it('moves 09:00 to the new time zone while the app stays open', async () => {
  const { platform, calendar } = await createReminderFixture([
    buildReminder({ time: '09:00' }),
  ]);

  platform.locale.updateSettings({ timeZone: 'America/New_York' });
  calendar.store.setState({ localeSettings: platform.locale.getSettings() });
  await flushPromises();

  expect(listDueTimes(platform)).toEqual(['2027-01-09T14:00:00.000Z']);
});

it('corrects on foreground a repeat that drifts at the start of daylight saving', async () => {
  const { platform } = await createReminderFixture(
    [buildReminder({ time: '09:00' })],
    {
      now: '2027-03-27T06:00Z',
      locale: { timeZone: 'Europe/Berlin' },
    },
  );
  platform.clock.setTime('2027-03-27T08:01Z');
  platform.notifications.deliverDueTriggers();
  expect(listDueTimes(platform)).toEqual(['2027-03-28T08:00:00.000Z']);

  platform.lifecycle.enterForeground();
  await flushPromises();

  expect(listDueTimes(platform)).toEqual(['2027-03-28T07:00:00.000Z']);
});

it('does not reconcile when only a value is saved', async () => {
  const device = await createReminderFixture([buildReminder()]);
  const listTriggerIds = jest.spyOn(
    device.platform.notifications,
    'listTriggerIds',
  );

  addValue(device, 74);
  await flushPromises();

  expect(listTriggerIds).not.toHaveBeenCalled();
});
