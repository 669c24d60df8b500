import { getNextUpdatedAt, winsConflict } from '../conflict';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-02T00:00:00.000Z';

it.each([
  ['a later row wins', { updatedAt: LATER }, { updatedAt: EARLIER }, true],
  ['an earlier row loses', { updatedAt: EARLIER }, { updatedAt: LATER }, false],
  [
    'a tie keeps the stored row',
    { updatedAt: LATER },
    { updatedAt: LATER },
    false,
  ],
  [
    'a user edit beats a later import',
    { updatedAt: EARLIER, isUserEdited: true },
    { updatedAt: LATER },
    true,
  ],
  [
    'a later import loses to a user edit',
    { updatedAt: LATER },
    { updatedAt: EARLIER, isUserEdited: true },
    false,
  ],
])('%s', (_description, candidateRow, storedRow, expected) => {
  expect(winsConflict(candidateRow, storedRow)).toBe(expected);
});

it('dates an edit with the current time', () => {
  expect(getNextUpdatedAt(EARLIER, new Date(LATER))).toBe(LATER);
});

it('dates an edit 1 ms after the previous one when the clock is behind', () => {
  expect(getNextUpdatedAt(LATER, new Date(EARLIER))).toBe(
    '2026-01-02T00:00:00.001Z',
  );
});
