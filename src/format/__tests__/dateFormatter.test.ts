import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/createFakeLocale';
import { NOW } from '../../../test/builders';
import { createTestFormatter } from '../../../test/createTestFormatter';

const formatter = createTestFormatter();

it.each([
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2026-12-30', 'Dec 30'],
  ['2026-01-09', 'Jan 9, 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatter.formatDay(date)).toBe(expected);
});

it('orders the day and month for the device region', () => {
  const britishFormatter = createTestFormatter({
    ...US_LOCALE,
    languageTag: 'en-GB',
  });

  expect(britishFormatter.formatDay('2026-12-30')).toBe('30 Dec');
});

it('names months in the app language', () => {
  expect(
    createTestFormatter(US_LOCALE, 'de').formatDate('2026-12-30', 'long'),
  ).toBe('30. Dezember');
});

it.each([
  ['12-hour', US_LOCALE, /^12:30\sAM$/],
  ['24-hour', GERMAN_LOCALE, /^00:30$/],
])('formats 00:30 on a %s clock', (_clockName, localeSettings, expected) => {
  expect(createTestFormatter(localeSettings).formatTime('00:30')).toMatch(
    expected,
  );
});

it.each([
  ['2027-01-09T09:41:30.000Z', 'just now'],
  ['2027-01-09T09:37:00.000Z', '4 min ago'],
  ['2027-01-09T08:30:00.000Z', '1 hour ago'],
  ['2027-01-06T09:00:00.000Z', 'on January 6'],
])('formats %s at 09:41 as "%s"', (timestamp, expected) => {
  expect(formatter.formatTimeAgo(timestamp, new Date(NOW))).toBe(expected);
});
