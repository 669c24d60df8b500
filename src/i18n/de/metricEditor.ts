import type { Translations } from '../en';

export const metricEditor: Translations['metricEditor'] = {
  newTitle: 'Neue Kennzahl',
  editTitle: 'Kennzahl bearbeiten',
  name: 'Name',
  namePlaceholder: 'Gewicht, Erspartes, Seiten',
  unit: 'Einheit',
  optional: 'Optional',
  unitLocked: 'Solange die Kennzahl verknüpft ist, bleibt die Einheit fest.',
  unitNotConverted:
    'Deine Werte und Ziele werden nicht in die neue Einheit umgerechnet. Die Zahlen bleiben gleich.',
  decimals: 'Dezimalstellen',
  aggregation: {
    label: 'Mehrere Werte an einem Tag',
    last: 'Letzter',
    sum: 'Summe',
    avg: 'Mittel',
    mismatch:
      '{{name}} braucht „{{suggested}}“ für mehrere Werte an einem Tag. Diese Kennzahl nutzt „{{current}}“.',
    useSuggested: '„{{suggested}}“ verwenden',
    examples: {
      last: 'Erst 75, dann 74 gewogen: Der Tag zeigt 74.',
      sum: 'Erst 250, dann 500 getrunken: Der Tag zeigt 750.',
      avg: 'Stimmung erst 6, dann 8: Der Tag zeigt 7.',
    },
  },
  rangeMin: 'Ziel von',
  rangeMax: 'Ziel bis',
  noLimit: 'Offen',
  rangeInvalid: 'Die Untergrenze darf nicht über der Obergrenze liegen.',
  direction: {
    label: 'Was ist besser?',
    higher: 'Höher',
    lower: 'Niedriger',
  },
  dashboard: {
    label: 'Dashboard',
    new: 'Neues Dashboard',
    newName: 'Name des neuen Dashboards',
  },
  source: {
    label: 'Werte kommen von',
    kinds: { manual: 'Mir', health: 'Health', external: 'Einem Dienst' },
    choose: 'Daten auswählen',
    required: 'Wähle aus, was importiert wird, oder wechsle zu „Mir“.',
    unlinked: 'Der Import endet. Deine bisherigen Werte bleiben erhalten.',
    title: '{{origin}} · {{name}}',
    unknown: 'Verknüpfte Quelle',
    unknownHint: 'Die Details sind auf diesem Gerät nicht verfügbar',
    converted: 'Von {{sourceUnit}} in {{unit}} umgerechnet',
    automatic: 'Werte kommen von selbst',
    unitChoice: 'Werte anzeigen in',
    startDate: 'Importiert Werte ab dem {{date}}.',
    startDateAfterLatest:
      'Importiert Werte ab dem {{date}}, dem Tag nach deinem letzten Wert, damit kein Tag doppelt zählt.',
    setUp: {
      health: {
        title: 'Health-Import einrichten',
        hint: 'Gesundheitsdaten sind noch nicht verfügbar',
      },
      external: {
        title: 'Dienst verbinden',
        hint: 'Nie mehr Werte eintippen',
      },
    },
  },
  delete: {
    action: 'Kennzahl löschen',
    title: '„{{name}}“ löschen?',
    message:
      'Auch die Werte, Meilensteine und Erinnerungen werden gelöscht. Das lässt sich nicht rückgängig machen.',
  },
};
