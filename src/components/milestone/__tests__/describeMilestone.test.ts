import {
  buildHistory,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { describeMilestone } from '../describeMilestone';

// The default milestone leads from 80 to 70, and today is day 50 of 100.
function describeWithHistory(dailyValues, overrides = {}) {
  return describeMilestone(
    buildMilestone(overrides),
    { metric: buildMetric(), dailyValues },
    createTestFormatter(),
  );
}

it.each([
  { value: 74, stateText: 'On track', subtitle: 'At this pace: Feb 12' },
  { value: 76, stateText: 'Behind', subtitle: 'At this pace: Mar 25' },
  { value: 81, stateText: 'Behind', subtitle: '11.0 kg to go' },
  { value: 70, stateText: 'Achieved', subtitle: 'You reached your target' },
])('reads "$stateText, $subtitle" at $value', ({ value, ...expected }) => {
  expect(describeWithHistory(buildHistory([value]))).toMatchObject(expected);
});

it('names the shortfall of a missed milestone, and no expected value', () => {
  const description = describeWithHistory(buildHistory([72, null]), {
    targetDate: '2027-01-08',
  });

  expect(description).toMatchObject({
    stateText: 'Missed',
    subtitle: 'Ended 2.0 kg from the target',
    expectedText: null,
  });
});

it('speaks everything that the card shows', () => {
  expect(describeWithHistory(buildHistory([74])).spokenLabel).toBe(
    'Weight 70.0 kg by Feb 28, On track, At this pace: Feb 12, Start 80.0, Expected today 75.0, Target 70.0',
  );
});
