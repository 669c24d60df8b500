import {
  calculateNextSyncTime,
  calculateRetryTime,
} from '../scheduling/nextSyncTime';

const NOW = new Date('2026-06-15T12:00:00Z');

beforeEach(() => {
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

it.each([
  [1, '2026-06-15T12:01:00.000Z'],
  [2, '2026-06-15T12:02:00.000Z'],
  [6, '2026-06-15T12:32:00.000Z'],
  [7, '2026-06-15T13:00:00.000Z'],
  [5000, '2026-06-15T13:00:00.000Z'],
])('retries failure %i at %s', (failureCount, expectedTime) => {
  expect(calculateRetryTime(NOW, failureCount, null)).toBe(expectedTime);
});

it.each(['0', '-5', 'soon', 'Sun, 14 Jun 2026 12:00:00 GMT'])(
  'backs off for a Retry-After of "%s"',
  retryAfter => {
    expect(calculateRetryTime(NOW, 1, retryAfter)).toBe(
      '2026-06-15T12:01:00.000Z',
    );
  },
);

it('limits Retry-After to seven days', () => {
  expect(calculateRetryTime(NOW, 1, '99999999999999999')).toBe(
    '2026-06-22T12:00:00.000Z',
  );
});

it('shortens the hourly interval by a random jitter', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(calculateNextSyncTime(NOW)).toBe('2026-06-15T12:57:00.000Z');
});
