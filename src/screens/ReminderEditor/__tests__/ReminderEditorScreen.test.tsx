import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../../test/builders';
import {
  createReminderPlatform,
  listDueTimes,
} from '../../../../test/fixtures/createReminderFixture';
import { pickDateTime } from '../../../../test/fakeViews';
import {
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/interactions';
import { renderMetric } from '../../../../test/fixtures/renderMetric';

// The clock is at Saturday, January 9, 09:41.
async function openNewReminder(options?) {
  const app = await renderMetric({
    platform: createReminderPlatform([], options),
  });
  await pressButton('Add reminder');
  return app;
}

async function openDailyReminder() {
  const app = await renderMetric({
    platform: createReminderPlatform([buildReminder({ rule: 'daily' })]),
  });
  await pressButton(/Every day/);
  return app;
}

async function pickTime(time) {
  await pressButton(/^Time,/);
  pickDateTime({ time });
}

async function toggleWeekday(name) {
  await fireEventAsync.press(screen.getByRole('checkbox', { name }));
}

it('schedules a weekly reminder on the chosen weekdays', async () => {
  const { platform } = await openNewReminder();

  await pickTime('07:30');
  await selectOption('Weekly');
  await toggleWeekday('Monday');
  await pressButton('Save');

  expect(screen.getByText('Mon, Sat')).toBeOnTheScreen();
  expect(listDueTimes(platform)).toEqual([
    '2027-01-11T07:30:00.000Z',
    '2027-01-16T07:30:00.000Z',
  ]);
});

it('lists Monday first in Great Britain', async () => {
  await openNewReminder({ locale: { languageTag: 'en-GB' } });

  await selectOption('Weekly');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Monday');
});

it('requires a weekday', async () => {
  await openNewReminder();

  await selectOption('Weekly');
  await toggleWeekday('Saturday');
  await pressButton('Save');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

it('previews the next occurrence of a monthly reminder', async () => {
  await openNewReminder();

  await selectOption('Monthly');
  await selectOption('31');

  expect(screen.getByText('Next: Sun, Jan 31 at 9:00 AM')).toBeOnTheScreen();
});

it('stores only the fields of the chosen rule', async () => {
  const { services } = await openNewReminder();

  await selectOption('Monthly');
  await pressButton('Save');

  expect(services.reminders.store.getState().reminders).toMatchObject([
    { rule: 'monthly', dayOfMonth: 9, weekdays: [], date: null },
  ]);
});

it('rejects a one-time reminder until its time is in the future', async () => {
  const { platform } = await openNewReminder();
  await selectOption('Once');
  await pressButton(/^Date,/);
  pickDateTime({ date: '2027-01-09' });

  await pressButton('Save');
  expect(
    screen.getByText('Choose a date and time in the future.'),
  ).toBeOnTheScreen();

  await pickTime('18:00');
  await pressButton('Save');
  expect(listDueTimes(platform)).toEqual(['2027-01-09T18:00:00.000Z']);
});

it('replaces the trigger of an edited reminder', async () => {
  const { platform } = await openDailyReminder();

  await pickTime('20:15');
  await pressButton('Save');

  expect(listDueTimes(platform)).toEqual(['2027-01-09T20:15:00.000Z']);
});

it('keeps a reminder that is turned off, without a trigger', async () => {
  const { platform } = await openDailyReminder();

  await toggleSwitch('Remind me');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /Every day, Turned off/ }),
  ).toBeOnTheScreen();
  expect(listDueTimes(platform)).toEqual([]);
});

it('deletes a reminder after a confirmation', async () => {
  const { platform } = await openDailyReminder();

  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(await screen.findByText('Set a reminder')).toBeOnTheScreen();
  expect(listDueTimes(platform)).toEqual([]);
});

it('asks before discarding changes', async () => {
  await openNewReminder();

  await pickTime('07:30');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const { platform } = await openNewReminder();
  platform.storage.failAfterWrites(0);

  await pressButton('Save');

  expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'New reminder' }),
  ).toBeOnTheScreen();
});
