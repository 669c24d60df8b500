import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Einstellungen',
  language: 'Sprache',
  appearance: 'Darstellung',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
};
