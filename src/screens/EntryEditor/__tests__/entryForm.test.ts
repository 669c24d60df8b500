import { createFakeClock } from '../../../../dev/fakes/createFakeClock';
import {
  GERMAN_LOCALE,
  US_LOCALE,
} from '../../../../dev/fakes/createFakeLocale';
import { NOW } from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { createEntryFormSchema, resolvePickedTime } from '../entryForm';

function parseForm(values, locale = US_LOCALE) {
  const schema = createEntryFormSchema(
    createTestFormatter(locale),
    createFakeClock(NOW),
  );
  return schema.safeParse({ value: '1', time: null, note: '', ...values });
}

it.each([
  { locale: GERMAN_LOCALE, value: '68,4', expected: 68.4 },
  { locale: GERMAN_LOCALE, value: '1.234,5', expected: 1234.5 },
  { locale: US_LOCALE, value: ' 72,5 ', expected: 72.5 },
  { locale: US_LOCALE, value: '\u22123.5', expected: -3.5 },
])('reads "$value" as $expected', ({ locale, value, expected }) => {
  expect(parseForm({ value }, locale).data.value).toBe(expected);
});

it.each(['6:45', '12abc', '1.2.3', '1e999', ''])('rejects "%s"', value => {
  expect(parseForm({ value }).error.issues).toMatchObject([
    { path: ['value'] },
  ]);
});

it('rejects a note of 501 characters', () => {
  expect(parseForm({ note: 'a'.repeat(501) }).error.issues).toMatchObject([
    { path: ['note'], maximum: 500 },
  ]);
});

it('rejects a time before 1900', () => {
  const time = { recordedAt: '1899-12-31T23:30:00.000Z', utcOffsetMinutes: 60 };

  expect(parseForm({ time }).error.issues[0].message).toBe(
    'Choose a date after January 1, 1900.',
  );
});

describe('picking a time for a value from June 10, 00:30 in Berlin', () => {
  const storedTime = {
    recordedAt: '2026-06-09T22:30:15.000Z',
    utcOffsetMinutes: 120,
  };

  it('changes nothing when the same minute is confirmed', () => {
    const picked = { date: '2026-06-10', time: '00:30' };

    expect(resolvePickedTime(picked, storedTime, 'Europe/Berlin')).toBeNull();
  });

  it('takes the winter offset for a day in January', () => {
    const picked = { date: '2026-01-10', time: '00:30' };

    expect(resolvePickedTime(picked, storedTime, 'Europe/Berlin')).toEqual({
      recordedAt: '2026-01-09T23:30:00.000Z',
      utcOffsetMinutes: 60,
    });
  });

  it('keeps the recorded offset when the device is in New York', () => {
    const picked = { date: '2026-06-10', time: '00:45' };

    expect(resolvePickedTime(picked, storedTime, 'America/New_York')).toEqual({
      recordedAt: '2026-06-09T22:45:00.000Z',
      utcOffsetMinutes: 120,
    });
  });
});
