import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale, LocaleSettings } from './DeviceLocale';

function getSettings(): LocaleSettings {
  const locales = getLocales();
  const { decimalSeparator } = getNumberFormatSettings();
  return {
    languageTag: locales[0].languageTag,
    languageCodes: locales.map(locale => locale.languageCode),
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
    currencyCode: getCurrencies()[0] ?? 'USD',
    timeZone: getTimeZone(),
  };
}

export function createNativeLocale(): DeviceLocale {
  return { getSettings };
}
