import type { Translations } from '../en';

export const metricDetail: Translations['metricDetail'] = {
  edit: 'Kennzahl bearbeiten',
  addValue: 'Wert eintragen',
  versusLastWeek: '{{change}} zur Vorwoche',
  trendHint:
    'Ein Trendpfeil braucht Werte an je zwei Tagen dieser und letzter Woche.',
  emptyMessage: {
    manual: 'Trage den ersten ein, dann beginnt hier dein Diagramm.',
    imported: 'Dein Diagramm beginnt mit dem ersten importierten Wert.',
  },
  removed: {
    title: 'Kennzahl entfernt',
    message: 'Diese Kennzahl wurde gelöscht oder ist nicht auf diesem Gerät.',
    action: 'Zurück zu den Dashboards',
  },
  period: {
    label: 'Zeitraum',
    short: { '7D': '7T', '30D': '30T', '90D': '90T', '1Y': '1J', all: 'Alle' },
    spoken: {
      '7D': '7 Tage',
      '30D': '30 Tage',
      '90D': '90 Tage',
      '1Y': '1 Jahr',
      all: 'Alle Werte',
    },
  },
  chart: {
    dates: '{{start}} – {{end}}',
    target: 'Ziel {{range}}',
    weekOf: 'Woche ab {{date}}',
    averages: {
      week: 'Wochenmittel',
      month: 'Monatsmittel',
      year: 'Jahresmittel',
    },
    dailyAverages: {
      week: 'Tagesmittel je Woche',
      month: 'Tagesmittel je Monat',
      year: 'Tagesmittel je Jahr',
    },
    emptyTitle: 'Keine Werte in diesem Zeitraum',
    emptyMessage: 'Trage einen ein oder wähle einen längeren Zeitraum.',
    spokenDates: 'Diagramm vom {{start}} bis {{end}}',
    spokenStatistics:
      'Minimum {{lowest}}, Mittel {{average}}, Maximum {{highest}}',
  },
  statistics: { lowest: 'Minimum', average: 'Mittel', highest: 'Maximum' },
  milestones: {
    title: 'Meilensteine',
    add: 'Meilenstein hinzufügen',
    emptyTitle: 'Setze einen Meilenstein',
    emptyMessage: 'Wähle ein Ziel und ein Datum',
    showEarlier_one: '{{count}} früheren Meilenstein anzeigen',
    showEarlier_other: '{{count}} frühere Meilensteine anzeigen',
  },
  values: {
    title: 'Werte',
    dailyValue: {
      sum: 'Summe aus {{entryCount}} Werten',
      avg: 'Mittel aus {{entryCount}} Werten',
      last: 'Letzter von {{entryCount}} Werten',
    },
  },
};
