export const settings = {
  title: 'Settings',
  language: 'Language',
  appearance: 'Appearance',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
};
