import { buildRun } from '../../../../test/fixtures/connectionBuilders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { describeRun } from '../describeRun';

const formatter = createTestFormatter();

it.each([
  ['Nothing new', {}],
  ['1,240 new values', { addedCount: 1240 }],
  ['1 value corrected', { correctedCount: 1 }],
  ['2 values removed', { deletedCount: 2 }],
  ['Service was busy', { errorCode: 'rate_limited' }],
])('titles a run "%s"', (expectedTitle, run) => {
  expect(describeRun(buildRun(run), true, formatter).title).toBe(expectedTitle);
});

it('lists the remaining counts after the time', () => {
  const run = buildRun({ addedCount: 2, skippedCount: 1 });

  expect(describeRun(run, true, formatter).subtitle).toMatch(
    /^Today, 9:37\sAM · 1 invalid value skipped$/,
  );
});

it('says that an earlier failure was retried', () => {
  const run = buildRun({ errorCode: 'rate_limited' });

  expect(describeRun(run, false, formatter).subtitle).toMatch(
    / · tried again$/,
  );
});
