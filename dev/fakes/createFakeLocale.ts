import type {
  DeviceLocale,
  LocaleSettings,
} from '../../src/platform/locale/DeviceLocale';

export const US_LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  languageCodes: ['en'],
  decimalSeparator: '.',
  uses24HourClock: false,
  usesMetricSystem: false,
  currencyCode: 'USD',
  timeZone: 'UTC',
};

export const GERMAN_LOCALE: LocaleSettings = {
  languageTag: 'de-DE',
  languageCodes: ['de'],
  decimalSeparator: ',',
  uses24HourClock: true,
  usesMetricSystem: true,
  currencyCode: 'EUR',
  timeZone: 'Europe/Berlin',
};

export interface FakeLocale extends DeviceLocale {
  updateSettings(changes: Partial<LocaleSettings>): void;
}

export function createFakeLocale(
  overrides: Partial<LocaleSettings> = {},
): FakeLocale {
  let settings = { ...US_LOCALE, ...overrides };
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
