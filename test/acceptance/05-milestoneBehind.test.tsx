import { shiftDate } from '@rangeline/core';
import { screen } from '@testing-library/react-native';
import { buildEntry, buildMilestone, TODAY } from '../builders';
import { renderMetric } from '../fixtures/renderMetric';

it('acceptance 5: 76 on day 50 of 100 from 80 to 70 is behind the expected 75', async () => {
  const milestone = buildMilestone({
    startValue: 80,
    startDate: shiftDate(TODAY, -50),
    targetValue: 70,
    targetDate: shiftDate(TODAY, 50),
  });

  await renderMetric({
    milestones: [milestone],
    entries: [buildEntry({ value: 76 })],
  });

  expect(screen.getByText('Behind')).toBeOnTheScreen();
  expect(screen.getByText('Expected today 75.0')).toBeOnTheScreen();
});
