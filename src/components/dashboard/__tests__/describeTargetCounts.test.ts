import {
  buildDashboard,
  buildHistory,
  buildMetric,
} from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { describeTargetCounts } from '../describeTargetCounts';

it.each([
  { values: [72, 75, 76], expected: ['2 on target', '1 off target'] },
  { values: [72, null], expected: ['1 on target'] },
  { values: [69], expected: ['1 off target'] },
  { values: [null, null], expected: ['2 metrics'] },
  { values: [], expected: ['No metrics yet'] },
])(
  'describes the current values $values in the range 70–75 as $expected',
  ({ values, expected }) => {
    const trackedMetrics = values.map(value => ({
      metric: buildMetric({ rangeMin: 70, rangeMax: 75 }),
      dashboard: buildDashboard(),
      milestones: [],
      dailyValues: buildHistory([value]),
      recordedDays: [],
    }));

    const counts = describeTargetCounts(
      trackedMetrics,
      createTestFormatter().t,
    );

    expect(counts.map(({ text }) => text)).toEqual(expected);
  },
);
