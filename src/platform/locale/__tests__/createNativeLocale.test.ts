import { getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import { createNativeLocale } from '../createNativeLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'fr-CH', languageCode: 'fr' },
    { languageTag: 'de-CH', languageCode: 'de' },
  ],
  getCurrencies: () => ['CHF', 'EUR'],
  getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: ',' })),
  getTimeZone: jest.fn(() => 'Europe/Zurich'),
  uses24HourClock: () => true,
  usesMetricSystem: () => true,
}));

it('follows the first locale and lists every language', () => {
  expect(createNativeLocale().getSettings()).toEqual({
    languageTag: 'fr-CH',
    languageCodes: ['fr', 'de'],
    decimalSeparator: ',',
    uses24HourClock: true,
    usesMetricSystem: true,
    currencyCode: 'CHF',
    timeZone: 'Europe/Zurich',
  });
});

it('reports a point for the Arabic decimal separator', () => {
  jest
    .mocked(getNumberFormatSettings)
    .mockReturnValueOnce({ decimalSeparator: '٫' });

  expect(createNativeLocale().getSettings().decimalSeparator).toBe('.');
});

it('reads a time zone that changed while the app ran', () => {
  const locale = createNativeLocale();
  locale.getSettings();

  jest.mocked(getTimeZone).mockReturnValueOnce('Asia/Tokyo');

  expect(locale.getSettings().timeZone).toBe('Asia/Tokyo');
});
