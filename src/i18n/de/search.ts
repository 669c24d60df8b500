import type { Translations } from '../en';

export const search: Translations['search'] = {
  label: 'Kennzahlen suchen',
  clear: 'Suche leeren',
  allMetrics: 'Alle Kennzahlen',
  resultCount_one: '{{count}} Treffer',
  resultCount_other: '{{count}} Treffer',
  noResults: {
    title: 'Keine Treffer für „{{query}}“',
    message: 'Versuche einen Teil des Namens oder die Einheit.',
    action: 'Alle Kennzahlen anzeigen',
  },
  noMetrics: {
    title: 'Noch nichts zu finden',
    message:
      'Füge einem Dashboard eine Kennzahl hinzu, dann findest du sie hier über Name oder Einheit.',
    action: 'Zurück zu den Dashboards',
  },
};
