import {
  generateBodyFat,
  generateDistance,
  generateElectricity,
  generateMuscleMass,
  generateSavings,
  generateSleep,
  generateSpending,
  generateSteps,
  generateWater,
  generateWeight,
} from './demoSamples';
import type { FakeService } from './FakeService';

const DEMO_SCALE: FakeService = {
  id: 'demo-scale',
  name: 'Demo Scale',
  symbol: 'weight-scale',
  color: 'teal',
  brand: {
    lightColor: '#0A7C70',
    darkColor: '#36D1BD',
    logoPath:
      'M7 3h10a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4zM7.5 9.5a6 6 0 0 1 9 0M12 13l1.5-3',
  },
  streams: [
    {
      key: 'weight',
      name: 'Body weight',
      unit: 'lb',
      aggregation: 'last',
      decimals: 1,
      scope: 'weight.read',
      description: 'Every weigh-in, with its time',
      generateSamples: generateWeight,
    },
    {
      key: 'body-fat',
      name: 'Body fat',
      unit: '%',
      aggregation: 'last',
      decimals: 1,
      scope: 'body-fat.read',
      description: 'Measured at each weigh-in',
      generateSamples: generateBodyFat,
    },
    {
      key: 'muscle-mass',
      name: 'Muscle mass',
      unit: 'lb',
      aggregation: 'last',
      decimals: 1,
      scope: 'muscle-mass.read',
      description: 'Estimated at each weigh-in',
      generateSamples: generateMuscleMass,
    },
  ],
};

const DEMO_METER: FakeService = {
  id: 'demo-meter',
  name: 'Demo Meter',
  symbol: 'bolt',
  color: 'orange',
  brand: {
    lightColor: '#BD520A',
    darkColor: '#FF9F4A',
    logoPath: 'M14 2 5 14h6l-1 8 9-12h-6z',
  },
  streams: [
    {
      key: 'electricity',
      name: 'Electricity',
      unit: 'kWh',
      aggregation: 'sum',
      decimals: 1,
      scope: 'electricity.read',
      description: 'What your home uses each day',
      generateSamples: generateElectricity,
    },
    {
      key: 'water',
      name: 'Water',
      unit: 'L',
      aggregation: 'sum',
      decimals: 0,
      scope: 'water.read',
      description: 'Daily totals from your water meter',
      generateSamples: generateWater,
    },
  ],
};

const DEMO_BANK: FakeService = {
  id: 'demo-bank',
  name: 'Demo Bank',
  symbol: 'building-columns',
  color: 'purple',
  brand: {
    lightColor: '#7D3AD6',
    darkColor: '#BF93FF',
    logoPath: 'M3 9l9-6 9 6zM6 13v4M12 13v4M18 13v4M3 21h18',
  },
  streams: [
    {
      key: 'savings',
      name: 'Savings balance',
      unit: '$',
      aggregation: 'last',
      decimals: 0,
      scope: 'savings.read',
      description: 'Your balance on each day',
      generateSamples: generateSavings,
    },
    {
      key: 'spending',
      name: 'Card spending',
      unit: '$',
      aggregation: 'sum',
      decimals: 2,
      scope: 'spending.read',
      description: 'Amounts and times, without merchants',
      generateSamples: generateSpending,
    },
  ],
};

const DEMO_TRACKER: FakeService = {
  id: 'demo-tracker',
  name: 'Demo Tracker',
  symbol: 'shoe-prints',
  color: 'blue',
  brand: {
    lightColor: '#1F63D6',
    darkColor: '#5B9DFF',
    logoPath: 'M2 13h4l3-8 5 15 3-7h5',
  },
  streams: [
    {
      key: 'steps',
      name: 'Steps',
      unit: 'steps',
      aggregation: 'sum',
      decimals: 0,
      scope: 'steps.read',
      description: 'Your total for each day',
      generateSamples: generateSteps,
    },
    {
      key: 'sleep',
      name: 'Sleep',
      unit: 'min',
      aggregation: 'sum',
      decimals: 1,
      scope: 'sleep.read',
      description: 'Time asleep each night',
      generateSamples: generateSleep,
    },
    {
      key: 'distance',
      name: 'Distance',
      unit: 'mi',
      aggregation: 'sum',
      decimals: 1,
      scope: 'distance.read',
      description: 'How far you walk and run each day',
      generateSamples: generateDistance,
    },
  ],
};

export const DEMO_SERVICES = [DEMO_SCALE, DEMO_METER, DEMO_BANK, DEMO_TRACKER];
