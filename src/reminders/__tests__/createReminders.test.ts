import { buildReminder } from '../../../test/builders';
import { createTrackerFixture } from '../../../test/fixtures/createTrackerFixture';
import { createReminders } from '../createReminders';

function listTimes(reminders) {
  return reminders.store.getState().reminders.map(({ time }) => time);
}

it('keeps the latest version of a reminder across a restart', () => {
  const { recordStorage, restartDevice } = createTrackerFixture();
  const reminders = createReminders(recordStorage);
  const reminder = buildReminder({ time: '09:00' });

  reminders.saveReminders([reminder]);
  reminders.saveReminders([{ ...reminder, time: '18:30' }]);

  expect(listTimes(createReminders(restartDevice().recordStorage))).toEqual([
    '18:30',
  ]);
});

it('deletes only the given reminders', () => {
  const reminders = createReminders(createTrackerFixture().recordStorage);
  const morningReminder = buildReminder({ time: '09:00' });
  reminders.saveReminders([morningReminder, buildReminder({ time: '18:30' })]);

  reminders.deleteReminders([morningReminder.id]);

  expect(listTimes(reminders)).toEqual(['18:30']);
});

it('stores nothing from a batch with an invalid reminder', () => {
  const reminders = createReminders(createTrackerFixture().recordStorage);
  const batch = [
    buildReminder(),
    buildReminder({ rule: 'weekly', weekdays: [] }),
  ];

  expect(() => reminders.saveReminders(batch)).toThrow(
    'weekdays must not be empty',
  );
  expect(listTimes(reminders)).toEqual([]);
});

it('publishes the reminders that were stored before a write failed', () => {
  const { recordStorage, platform } = createTrackerFixture();
  const reminders = createReminders(recordStorage);
  const batch = [
    buildReminder({ time: '09:00' }),
    buildReminder({ time: '18:30' }),
  ];
  platform.storage.failAfterWrites(1);

  expect(() => reminders.saveReminders(batch)).toThrow('storage failure');
  expect(listTimes(reminders)).toEqual(['09:00']);
});
