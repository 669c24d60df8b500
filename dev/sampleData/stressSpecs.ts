import { SEEDS } from './ids';
import type { DashboardSpec } from './specs';

const LONG_NOTE =
  'Nach dem langen Dauerlauf am Flussufer gemessen, noch vor dem Frühstück und mit der neuen Waage aus dem Badezimmer, die immer etwas mehr anzeigt als die alte.';

const FITNESS: DashboardSpec = {
  seed: SEEDS.fitness,
  fields: {
    name: 'Gesundheitsvorsorge und Ausdauertraining',
    color: 'blue',
    symbol: 'person-running',
  },
  metrics: [
    {
      seed: SEEDS.weight,
      fields: {
        name: 'Durchschnittliches Körpergewicht morgens',
        unit: 'Milligramm',
        decimals: 4,
        rangeMin: 1_200_000.5,
        rangeMax: 1_250_000.25,
      },
      recentValues: [1_234_567.8901],
      history: {
        dayCount: 400,
        startValue: 2_400_000,
        endValue: 1_236_000,
        noise: 9000,
      },
      notes: { 0: LONG_NOTE },
      milestones: [
        {
          startValue: 1_380_000.1234,
          startDay: -49,
          targetValue: 1_000_000.5678,
          targetDay: 51,
        },
      ],
    },
    {
      seed: SEEDS.steps,
      fields: {
        name: 'Zurückgelegte Schritte einschließlich Treppen und Arbeitsweg',
        unit: 'Schritte pro Werktag',
        aggregation: 'sum',
        rangeMin: 100_000_000,
        higherIsBetter: true,
      },
      recentValues: [987_654_321_012],
      history: {
        dayCount: 60,
        startValue: 80_000_000,
        endValue: 120_000_000,
        noise: 30_000_000,
      },
    },
    {
      seed: SEEDS.sleep,
      fields: {
        name: 'Schlafdauer',
        unit: 'Stunden',
        decimals: 1,
        aggregation: 'sum',
        rangeMin: 7,
        rangeMax: 9,
      },
      recentValues: [6.4],
    },
    {
      seed: SEEDS.restingPulse,
      fields: {
        name: 'Herzfrequenzvariabilitätsmessung',
        unit: 'ms',
        rangeMin: 50,
        rangeMax: 65,
      },
    },
    {
      seed: SEEDS.running,
      fields: {
        name: 'Wöchentliche Laufstrecke',
        unit: 'km',
        decimals: 2,
        aggregation: 'sum',
        higherIsBetter: true,
      },
      recentValues: [null, null],
      history: {
        dayCount: 365,
        startValue: 18,
        endValue: 42,
        noise: 8,
        intervalDays: 7,
      },
    },
    {
      seed: SEEDS.bodyFat,
      fields: { name: 'KFA', unit: '', decimals: 1 },
      recentValues: Array(400).fill(null),
      history: { dayCount: 30, startValue: 22, endValue: 21, noise: 0.3 },
    },
  ],
};

const MONEY: DashboardSpec = {
  seed: SEEDS.money,
  fields: {
    name: 'Vermögensaufbau und Altersvorsorgekonten',
    color: 'purple',
    symbol: 'piggy-bank',
  },
  metrics: [
    {
      seed: SEEDS.savings,
      fields: {
        name: 'Wertpapierdepot und Tagesgeldrücklagen',
        unit: '€',
        decimals: 2,
        higherIsBetter: true,
      },
      history: {
        dayCount: 365,
        startValue: 9_400_000,
        endValue: 12_345_678,
        noise: 150_000,
        intervalDays: 7,
      },
    },
    {
      seed: SEEDS.spending,
      fields: {
        name: 'Einnahmenüberschuss',
        unit: '€',
        decimals: 2,
        aggregation: 'sum',
        rangeMin: 0,
        higherIsBetter: true,
      },
      recentValues: [-1875.4],
      history: { dayCount: 90, startValue: 400, endValue: -200, noise: 3000 },
    },
    {
      seed: SEEDS.debt,
      fields: {
        name: 'Immobiliendarlehensrestschuld',
        unit: '€',
        decimals: 4,
        rangeMin: -1_000_000,
        higherIsBetter: true,
      },
      recentValues: [-1_234_567.8901],
      history: {
        dayCount: 90,
        startValue: -1_400_000,
        endValue: -1_236_000,
        noise: 0,
      },
    },
  ],
};

const HOME: DashboardSpec = {
  seed: SEEDS.home,
  fields: { name: 'Haus 🏡', color: 'orange', symbol: 'house' },
  metrics: [
    {
      seed: SEEDS.power,
      fields: {
        name: 'Bereitschaftsstromverbrauch',
        unit: 'kWh',
        decimals: 4,
        rangeMax: 0.0009,
      },
      history: {
        dayCount: 60,
        startValue: 0.0012,
        endValue: 0.0006,
        noise: 0.0003,
      },
    },
    {
      seed: SEEDS.humidity,
      fields: {
        name: 'Gefrierschranktemperatur',
        unit: '°C',
        decimals: 1,
        aggregation: 'avg',
        rangeMin: -22,
        rangeMax: -18,
      },
      history: { dayCount: 90, startValue: -21, endValue: -17, noise: 1.5 },
    },
    {
      seed: SEEDS.water,
      fields: {
        name: 'Wasserrohrbrüche',
        unit: '',
        aggregation: 'sum',
        rangeMin: 0,
        rangeMax: 0,
      },
      history: { dayCount: 120, startValue: 0, endValue: 0, noise: 0 },
    },
  ],
};

/** Long German names, extreme numbers and sparse histories, to test layouts. */
export const STRESS_SPECS = [FITNESS, MONEY, HOME];
