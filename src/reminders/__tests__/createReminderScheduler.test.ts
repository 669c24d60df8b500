import { buildReminder } from '../../../test/builders';
import {
  createReminderFixture,
  listDueTimes,
} from '../../../test/fixtures/createReminderFixture';
import { flushPromises } from '../../../test/fixtures/createSyncFixture';

/** Delays the next call of `methodName` until the returned function is called. */
function pauseNextCall(notifications, methodName) {
  const method = notifications[methodName];
  let resumeCall;
  const resumed = new Promise(resolve => {
    resumeCall = resolve;
  });
  jest
    .spyOn(notifications, methodName)
    .mockImplementationOnce((...parameters) =>
      resumed.then(() => method(...parameters)),
    );
  return resumeCall;
}

it('cancels the triggers when the permission was revoked in the background', async () => {
  const { platform, scheduler } = await createReminderFixture([
    buildReminder(),
  ]);

  platform.notifications.setPermission('denied');
  platform.lifecycle.enterForeground();
  await flushPromises();

  expect(listDueTimes(platform)).toEqual([]);
  expect(scheduler.store.getState().problem).toBe('permissionDenied');
});

it('reports no missing permission while no reminder needs it', async () => {
  const { platform, scheduler } = await createReminderFixture([
    buildReminder({ enabled: false }),
  ]);

  platform.notifications.setPermission('denied');
  await scheduler.reconcileSchedule();

  expect(scheduler.store.getState().problem).toBeNull();
});

it('reports no denial while the prompt is open', async () => {
  const { platform, reminders, scheduler } = await createReminderFixture([]);
  platform.notifications.setPermission('denied');
  pauseNextCall(platform.notifications, 'requestPermission');

  reminders.saveReminders([buildReminder()]);
  scheduler.requestPermission();
  await flushPromises();

  expect(scheduler.store.getState().problem).toBeNull();
});

it('reports a prompt that fails as a missing permission', async () => {
  const { platform, scheduler } = await createReminderFixture([
    buildReminder(),
  ]);
  platform.notifications.setPermission('denied');
  jest
    .spyOn(platform.notifications, 'requestPermission')
    .mockRejectedValue(new Error('No activity'));

  await scheduler.requestPermission();

  expect(scheduler.store.getState().problem).toBe('permissionDenied');
});

it('leaves no trigger for a reminder that is deleted while it is being scheduled', async () => {
  const { platform, reminders } = await createReminderFixture([]);
  const reminder = buildReminder();
  const resumeScheduling = pauseNextCall(
    platform.notifications,
    'scheduleTriggers',
  );
  reminders.saveReminders([reminder]);
  await flushPromises();

  reminders.deleteReminders([reminder.id]);
  await flushPromises();
  resumeScheduling();
  await flushPromises();

  expect(listDueTimes(platform)).toEqual([]);
});

it('reconciles once for consecutive changes', async () => {
  const { platform, reminders } = await createReminderFixture([]);
  const scheduleTriggers = jest.spyOn(
    platform.notifications,
    'scheduleTriggers',
  );

  reminders.saveReminders([buildReminder()]);
  reminders.saveReminders([buildReminder()]);
  await flushPromises();

  expect(scheduleTriggers).toHaveBeenCalledTimes(1);
});

it('schedules the 51st reminder once another one is turned off', async () => {
  const noonReminders = Array.from({ length: 50 }, () =>
    buildReminder({ time: '12:00' }),
  );
  const eveningReminder = buildReminder({ time: '20:00' });
  const { platform, reminders, scheduler } = await createReminderFixture([
    ...noonReminders,
    eveningReminder,
  ]);
  expect(scheduler.store.getState().overLimitIds).toEqual([eveningReminder.id]);

  reminders.saveReminders([{ ...noonReminders[0], enabled: false }]);
  await flushPromises();

  expect(listDueTimes(platform).at(-1)).toBe('2027-01-09T20:00:00.000Z');
});

it('schedules nothing from a run that is in flight when it stops', async () => {
  const { platform, reminders, stopScheduler } = await createReminderFixture(
    [],
  );
  const resumeRun = pauseNextCall(platform.notifications, 'listTriggerIds');
  reminders.saveReminders([buildReminder()]);
  await flushPromises();

  stopScheduler();
  resumeRun();
  await flushPromises();

  expect(listDueTimes(platform)).toEqual([]);
});

describe('a delivered notification', () => {
  it('stays while its reminder exists', async () => {
    const { platform, scheduler } = await createReminderFixture([
      buildReminder(),
    ]);
    platform.notifications.deliverNextTrigger();

    await scheduler.reconcileSchedule();

    expect(platform.notifications.listDeliveredTriggers()).toHaveLength(1);
  });

  it('is dismissed with the last reminder', async () => {
    const reminder = buildReminder();
    const { platform, reminders } = await createReminderFixture([reminder]);
    platform.notifications.deliverNextTrigger();

    reminders.deleteReminders([reminder.id]);
    await flushPromises();

    expect(platform.notifications.listDeliveredTriggers()).toEqual([]);
  });
});
