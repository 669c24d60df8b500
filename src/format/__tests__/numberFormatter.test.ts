import { GERMAN_LOCALE } from '../../../dev/fakes/createFakeLocale';
import { createTestFormatter } from '../../../test/createTestFormatter';

const formatter = createTestFormatter();
const germanDeviceFormatter = createTestFormatter(GERMAN_LOCALE, 'en');

it.each([
  [1234567.8901, 4, '1,234,567.8901'],
  [74, 1, '74.0'],
  [-3.5, 1, '\u22123.5'],
  [-0.04, 1, '0.0'],
])('formats %d with %d decimals as %s', (value, decimals, expected) => {
  expect(formatter.formatNumber(value, decimals)).toBe(expected);
});

describe('where Intl rounds a tie to the even digit, as Hermes does on iOS', () => {
  const { NumberFormat } = Intl;
  beforeEach(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) =>
          new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [72.5, 0, '73'],
    [-74.25, 1, '\u221274.3'],
    [1.005, 2, '1.01'],
    [987654321012.1234, 4, '987,654,321,012.1234'],
  ])('formats %d with %d decimals as %s', (value, decimals, expected) => {
    expect(createTestFormatter().formatNumber(value, decimals)).toBe(expected);
  });

  it('formats 12.5 percent as 13%', () => {
    expect(createTestFormatter().formatPercent(12.5)).toBe('13%');
  });
});

it('formats numbers for the device locale in any app language', () => {
  expect(germanDeviceFormatter.formatNumber(1234.5, 1)).toBe('1.234,5');
});

it.each([
  [-1.14, '1.1%'],
  [8, '8%'],
  [23.59, '24%'],
])('formats %d percent as %s', (percent, expected) => {
  expect(formatter.formatPercent(percent)).toBe(expected);
});

it.each([
  [70, 75.5, '70–75.5 kg'],
  [-5, 5, '\u22125 to 5 kg'],
  [70, 70, '70 kg'],
  [0, null, '0 kg or more'],
  [null, 75, '75 kg or less'],
  [null, null, null],
])('formats the range from %s to %s as %s', (rangeMin, rangeMax, expected) => {
  expect(formatter.formatRange({ rangeMin, rangeMax, unit: 'kg' })).toBe(
    expected,
  );
});

it.each([
  [1234.5, '1234,5'],
  [61.9000015, '61,9'],
  [-100, '-100'],
])('prefills a German input with %d as %s', (value, expected) => {
  expect(germanDeviceFormatter.formatInputText(value)).toBe(expected);
});
