import { searchMetrics } from '../search';

const metrics = [
  { name: 'Weight', unit: 'kg' },
  { name: 'Bench press', unit: 'kg' },
  { name: 'Café', unit: 'cups' },
  { name: 'Größe', unit: 'cm' },
];

it.each([
  ['WEI', ['Weight']],
  ['kg', ['Weight', 'Bench press']],
  ['cafe', ['Café']],
  ['grosse', ['Größe']],
  [' press  bench ', ['Bench press']],
  ['.*', []],
])('matches "%s" with %j', (query, expected) => {
  expect(searchMetrics(metrics, query).map(({ name }) => name)).toEqual(
    expected,
  );
});
