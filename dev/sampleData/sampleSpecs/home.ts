import { SEEDS } from '../ids';
import type { DashboardSpec } from '../specs';

export const HOME: DashboardSpec = {
  seed: SEEDS.home,
  fields: { name: 'Home', color: 'orange', symbol: 'house' },
  metrics: [
    {
      seed: SEEDS.power,
      fields: {
        name: 'Power',
        unit: 'kWh',
        decimals: 1,
        aggregation: 'sum',
        rangeMax: 9,
      },
      recentValues: [
        8.9, 9.4, 8.2, 8.6, 9.8, 8.8, 8.1, 8.4, 7.9, 9.2, 8.3, 7.6, 8, 7.8,
      ],
      history: { dayCount: 120, startValue: 7.4, endValue: 8.8, noise: 1.4 },
    },
    {
      seed: SEEDS.humidity,
      fields: {
        name: 'Humidity',
        unit: '%',
        aggregation: 'avg',
        rangeMin: 40,
        rangeMax: 60,
      },
      recentValues: [54, 56, 55, 53, 57, 58, 56, 57, 59, 58, 61, 60, 63, 64],
      history: { dayCount: 90, startValue: 52, endValue: 55, noise: 4 },
      notes: { 0: 'Laundry drying indoors' },
      milestones: [
        { startValue: 54, startDay: -70, targetValue: 45, targetDay: -10 },
      ],
    },
    {
      seed: SEEDS.water,
      fields: { name: 'Water', unit: 'L', aggregation: 'sum', rangeMax: 130 },
      recentValues: [
        121, 134, 118, 109, 142, 126, 115, 119, 108, 124, 137, 111, 116, 112,
      ],
      history: { dayCount: 90, startValue: 135, endValue: 122, noise: 22 },
    },
  ],
};
