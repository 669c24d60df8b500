import { US_LOCALE } from '../dev/fakes/createFakeLocale';
import { createFormatter } from '../src/format/createFormatter';
import { createI18n, type Language } from '../src/i18n/createI18n';
import { TODAY } from './builders';

export function createTestFormatter(
  localeSettings = US_LOCALE,
  language: Language = 'en',
) {
  return createFormatter(localeSettings, createI18n(language), TODAY);
}
