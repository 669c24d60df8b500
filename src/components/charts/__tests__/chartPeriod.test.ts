import { shiftDate } from '@rangeline/core';
import { TODAY } from '../../../../test/builders';
import { getInitialPeriod } from '../chartPeriod';

it.each([
  { ageDays: 29, period: '30D' },
  { ageDays: 30, period: '90D' },
  { ageDays: 364, period: '1Y' },
  { ageDays: 365, period: 'all' },
])(
  'opens on $period when the previous value is $ageDays days old',
  ({ ageDays, period }) => {
    const history = [
      { date: TODAY, value: 70 },
      { date: shiftDate(TODAY, -ageDays), value: 71 },
    ];

    expect(getInitialPeriod(history, TODAY)).toBe(period);
  },
);
