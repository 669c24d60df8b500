import type { Translations } from '../en';

export const entry: Translations['entry'] = {
  addTitle: '{{name}} eintragen',
  editTitle: 'Wert bearbeiten',
  value: 'Wert',
  dateTime: 'Datum und Uhrzeit',
  note: 'Notiz',
  notePlaceholder: 'Notiz hinzufügen',
  parsedValue: 'Gelesen als {{value}}',
  lastValue: 'Zuletzt {{value}}',
  dailyValue: {
    sum: '{{day}} {{value}}',
    avg: '{{day}} im Mittel {{value}}',
  },
  useAmount: '{{value}} übernehmen',
  imported: 'Quelle: {{source}}. Spätere Importe behalten deine Änderungen.',
  tooFarAhead: 'Das Datum darf höchstens einen Tag in der Zukunft liegen.',
  tooEarly: 'Wähle ein Datum nach dem 1. Januar {{year}}.',
  delete: 'Wert löschen',
  deleted: '{{value}} gelöscht',
  removedTitle: 'Wert entfernt',
  removedMessage: 'Er wurde gelöscht, vielleicht auf einem anderen Gerät.',
};
