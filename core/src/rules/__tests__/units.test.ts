import { convertValue, getCompatibleUnits } from '../units';

it.each([
  [100, 'lb', 'kg', 45.359237],
  [140, 'lb', 'st', 10],
  [1, 'mi', 'km', 1.609344],
  [450, 'min', 'h', 7.5],
  [1, '°C', '°F', 33.8],
  [9000, 'steps', 'steps', 9000],
])('converts %d %s to %s', (value, sourceUnit, targetUnit, expected) => {
  expect(convertValue(value, sourceUnit, targetUnit)).toBe(expected);
});

it('names both units when they do not convert', () => {
  expect(() => convertValue(1, 'kg', 'km')).toThrow(
    'sourceUnit "kg" does not convert to targetUnit "km"',
  );
});

it.each([
  ['lb', ['kg', 'lb', 'st']],
  ['bpm', ['bpm']],
])('lists the units that are compatible with %s', (sourceUnit, expected) => {
  expect(getCompatibleUnits(sourceUnit)).toEqual(expected);
});
