import fc from 'fast-check';
import { parseNumberInput } from '../numberInput';

it.each([
  ['68,4', ',', 68.4],
  ['0,75', ',', 0.75],
  ['0.75', ',', 0.75],
  [' 72,5 ', '.', 72.5],
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1,234.5', '.', 1234.5],
  ['1.234,5', ',', 1234.5],
  ['0.125', ',', 0.125],
  ['1 234,5', ',', 1234.5],
  ['1\u202f234,5', ',', 1234.5],
  ['1\u2019234.5', '.', 1234.5],
  ['12,34,567.5', '.', 1234567.5],
  ['\u22123.5', '.', -3.5],
  ['+5', '.', 5],
  ['.5', '.', 0.5],
  ['5.', '.', 5],
  ['-0', '.', 0],
  ['٧٢٫٥', '.', 72.5],
])(
  'parses "%s" with the decimal separator "%s" as %d',
  (text, decimalSeparator, expected) => {
    expect(parseNumberInput(text, decimalSeparator)).toBe(expected);
  },
);

it.each([
  '6:45',
  '12abc',
  '1.2.3',
  '1,2,3',
  '1.234,5',
  '7 5',
  '1e999',
  '0x10',
  'Infinity',
  '--3',
  '-',
  '.',
  '',
])('rejects "%s"', text => {
  expect(parseNumberInput(text, '.')).toBeNull();
});

it.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-CH', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['sv-SE', ','],
])(
  'reads back every number as %s formats it',
  (languageTag, decimalSeparator) => {
    const numberFormat = new Intl.NumberFormat(languageTag, {
      maximumFractionDigits: 3,
    });
    const valueArbitrary = fc.integer().map(integer => integer / 1000);
    const property = fc.property(valueArbitrary, value => {
      expect(
        parseNumberInput(numberFormat.format(value), decimalSeparator),
      ).toBe(value);
    });

    fc.assert(property, { seed: 20270109 });
  },
);

it('never returns NaN for keypad characters', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0159.,-+ '") });
  const property = fc.property(
    textArbitrary,
    fc.constantFrom('.', ','),
    (text, decimalSeparator) => {
      expect(parseNumberInput(text, decimalSeparator)).not.toBeNaN();
    },
  );

  fc.assert(property, { seed: 20270109, numRuns: 2000 });
});
