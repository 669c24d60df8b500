import { getLinkUnit } from '../linkUnit';

it.each([
  ['lb', 'kg', 'kg'],
  ['lb', 'st', 'st'],
  ['lb', ' KG ', 'kg'],
  ['h', 'mins', 'min'],
  ['ml', 'l', 'L'],
])(
  'keeps the unit of a metric: source in %s, metric in "%s"',
  (sourceUnit, metricUnit, expectedUnit) => {
    expect(getLinkUnit(sourceUnit, metricUnit, false)).toBe(expectedUnit);
  },
);

it.each([
  ['lb', true, 'kg'],
  ['kg', false, 'lb'],
  ['mi', true, 'km'],
  ['steps', true, 'steps'],
])(
  'follows the region otherwise: source in %s, metric system %s',
  (sourceUnit, usesMetricSystem, expectedUnit) => {
    expect(getLinkUnit(sourceUnit, '', usesMetricSystem)).toBe(expectedUnit);
  },
);
