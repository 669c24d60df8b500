import type { LocalDate } from '@rangeline/core';
import type { i18n as I18n, TFunction } from 'i18next';
import type { LocaleSettings } from '../platform/locale/DeviceLocale';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

/** Everything that a pure view model needs to produce text. */
export interface Formatter extends NumberFormatter, DateFormatter {
  t: TFunction;
  currentDate: LocalDate;
}

/** Month and weekday names stand inside sentences, so they take the app's language. */
function getDateLanguageTag(
  deviceLanguageTag: string,
  language: string,
): string {
  const region = /-[A-Z]{2}\b/.exec(deviceLanguageTag)?.[0] ?? '';
  return language + region;
}

export function createFormatter(
  localeSettings: LocaleSettings,
  i18n: I18n,
  currentDate: LocalDate,
): Formatter {
  const t = i18n.getFixedT(i18n.language);
  const languageTag = getDateLanguageTag(
    localeSettings.languageTag,
    i18n.language,
  );
  return {
    t,
    currentDate,
    ...createNumberFormatter(localeSettings, t),
    ...createDateFormatter({ ...localeSettings, languageTag }, t, currentDate),
  };
}
