import {
  createEntryTime,
  getLocalDateTime,
  getZonedDate,
  resolveInstant,
} from '../timeZone';

it.each([
  ['2026-03-20T17:00:00.000Z', 'Europe/Berlin', 60],
  ['2026-06-09T22:00:00.000Z', 'Europe/Berlin', 120],
  ['2026-06-10T12:00:59.999Z', 'Asia/Kathmandu', 345],
  ['2026-06-10T12:00:00.500Z', 'UTC', 0],
  ['2026-06-10T12:00:00.000Z', 'America/New_York', -240],
])('records %s in %s with the offset %d', (timestamp, timeZone, expected) => {
  expect(createEntryTime(new Date(timestamp), timeZone).utcOffsetMinutes).toBe(
    expected,
  );
});

it.each([
  ['Pacific/Pago_Pago', '2026-06-09'],
  ['UTC', '2026-06-10'],
  ['Pacific/Kiritimati', '2026-06-11'],
])('reads June 10, 10:30 UTC in %s as %s', (timeZone, expected) => {
  expect(getZonedDate(new Date('2026-06-10T10:30:00Z'), timeZone)).toBe(
    expected,
  );
});

it.each([
  ['a winter time', '2026-03-20', '18:00', '2026-03-20T17:00:00.000Z'],
  [
    'a time just after the change',
    '2026-03-29',
    '03:30',
    '2026-03-29T01:30:00.000Z',
  ],
  ['a skipped time', '2026-03-29', '02:30', '2026-03-29T01:30:00.000Z'],
  ['a repeated time', '2026-10-25', '02:30', '2026-10-25T00:30:00.000Z'],
])('resolves %s in Berlin', (_description, date, time, expected) => {
  expect(resolveInstant({ date, time }, 'Europe/Berlin').toISOString()).toBe(
    expected,
  );
});

it('shows an entry at the time where it was recorded', () => {
  const entryTime = {
    recordedAt: '2026-06-09T22:30:00.000Z',
    utcOffsetMinutes: 120,
  };

  expect(getLocalDateTime(entryTime)).toEqual({
    date: '2026-06-10',
    time: '00:30',
  });
});
