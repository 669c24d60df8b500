import { SEEDS } from '../ids';
import type { DashboardSpec } from '../specs';

export const MONEY: DashboardSpec = {
  seed: SEEDS.money,
  fields: { name: 'Money', color: 'purple', symbol: 'piggy-bank' },
  metrics: [
    {
      seed: SEEDS.savings,
      fields: { name: 'Savings', unit: '€', higherIsBetter: true },
      recentValues: [8250],
      history: {
        dayCount: 365,
        startValue: 4200,
        endValue: 8200,
        noise: 90,
        intervalDays: 3,
      },
      notes: { 0: 'Monthly transfer' },
      milestones: [
        {
          startValue: 7000,
          startDay: -110,
          targetValue: 12000,
          targetDay: 172,
        },
      ],
    },
    {
      seed: SEEDS.spending,
      fields: { name: 'Spending', unit: '€', aggregation: 'sum', rangeMax: 50 },
      recentValues: [42, 28, 61, 35, 19, 74, 31, 38, 26, 47, 29, 58, 41, 34],
      history: { dayCount: 90, startValue: 48, endValue: 40, noise: 30 },
      notes: { 2: 'Groceries for the week' },
    },
    {
      seed: SEEDS.debt,
      fields: { name: 'Debt', unit: '€', rangeMax: 0 },
      recentValues: [null, null, null, null, null, null, 0],
      history: {
        dayCount: 330,
        startValue: 2400,
        endValue: 200,
        noise: 0,
        intervalDays: 30,
      },
      notes: { 0: 'Last installment' },
      milestones: [
        { startValue: 2200, startDay: -307, targetValue: 0, targetDay: 22 },
      ],
    },
  ],
};
