import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/createFakeLocale';
import { buildReminder, NOW } from '../../../test/builders';
import { createTestFormatter } from '../../../test/createTestFormatter';
import {
  describeNextOccurrence,
  describeRecurrence,
} from '../describeReminder';
import { findNextOccurrence } from '../occurrences';

const formatter = createTestFormatter({ ...US_LOCALE, uses24HourClock: true });

it.each([
  [{ rule: 'once', date: '2027-02-01' }, 'Once · Feb 1'],
  [{ rule: 'daily' }, 'Every day'],
  [{ rule: 'weekly', weekdays: [3] }, 'Every Wednesday'],
  [{ rule: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
  [{ rule: 'monthly', dayOfMonth: 15 }, 'Monthly on day 15'],
  [{ rule: 'monthly', dayOfMonth: 31 }, 'Last day of every month'],
])('describes %j as "%s"', (fields, expected) => {
  expect(describeRecurrence(buildReminder(fields), formatter, 'en-US')).toBe(
    expected,
  );
});

it.each([
  ['en-US', 'Sun, Mon, Sat'],
  ['en-GB', 'Mon, Sat, Sun'],
  ['en-EG', 'Sat, Sun, Mon'],
])('orders weekdays in %s as "%s"', (languageTag, expected) => {
  const reminder = buildReminder({ rule: 'weekly', weekdays: [6, 1, 0] });

  expect(describeRecurrence(reminder, formatter, languageTag)).toBe(expected);
});

it('names the weekday in German', () => {
  const reminder = buildReminder({ rule: 'weekly', weekdays: [3] });

  expect(
    describeRecurrence(
      reminder,
      createTestFormatter(GERMAN_LOCALE, 'de'),
      'de-DE',
    ),
  ).toBe('Jeden Mittwoch');
});

it.each([
  [{ time: '18:00' }, 'Next: today at 18:00'],
  [{ time: '09:00' }, 'Next: tomorrow at 09:00'],
  [{ rule: 'weekly', weekdays: [3] }, 'Next: Wed, Jan 13 at 09:00'],
  [{ rule: 'once', date: '2027-01-08' }, 'This time has passed'],
  [{ enabled: false }, 'Turned off'],
])('describes the next occurrence of %j as "%s"', (fields, expected) => {
  const reminder = buildReminder(fields);
  const occurrence = findNextOccurrence(reminder, {
    now: new Date(NOW),
    timeZone: 'UTC',
  });

  expect(describeNextOccurrence(reminder, occurrence, formatter)).toBe(
    expected,
  );
});
