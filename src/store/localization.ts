import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { createFormatter, type Formatter } from '../format/createFormatter';
import { createI18n, resolveLanguage, type Language } from '../i18n/createI18n';
import type { Calendar } from './calendar';
import type { Preferences } from './preferences';

/** The translations and the formatter, which follow the language, the locale and the date. */
export interface Localization {
  i18n: I18n;
  store: StoreApi<Formatter>;
}

export function createLocalization(
  preferences: Preferences,
  calendar: Calendar,
): Localization {
  function getLanguage(): Language {
    const { languageCodes } = calendar.store.getState().localeSettings;
    return resolveLanguage(
      preferences.store.getState().language,
      languageCodes,
    );
  }

  const i18n = createI18n(getLanguage());

  function buildFormatter(): Formatter {
    const { localeSettings, currentDate } = calendar.store.getState();
    return createFormatter(localeSettings, i18n, currentDate);
  }

  const store = createStore(buildFormatter);

  function refreshFormatter(): void {
    // Synchronous, because every language is bundled.
    i18n.changeLanguage(getLanguage());
    store.setState(buildFormatter());
  }

  preferences.store.subscribe((state, previousState) => {
    if (state.language !== previousState.language) {
      refreshFormatter();
    }
  });
  calendar.store.subscribe((state, previousState) => {
    if (
      state.currentDate !== previousState.currentDate ||
      state.localeSettings !== previousState.localeSettings
    ) {
      refreshFormatter();
    }
  });
  return { i18n, store };
}
