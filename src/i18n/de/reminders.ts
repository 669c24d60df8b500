import type { Translations } from '../en';

export const reminders: Translations['reminders'] = {
  title: 'Erinnerungen',
  add: 'Erinnerung hinzufügen',
  emptyTitle: 'Lass dich erinnern',
  emptyMessage: 'Ein Hinweis, wenn ein neuer Wert ansteht',
  switchLabel: 'Erinnerung um {{time}}, {{schedule}}',
  notification: {
    body: 'Wie sieht es aus? Trage deinen neuesten Wert ein.',
    action: 'Wert eintragen',
  },
  schedule: {
    once: 'Einmal · {{day}}',
    daily: 'Jeden Tag',
    weekly: 'Jeden {{weekday}}',
    monthly: 'Monatlich am {{day}}.',
    monthlyLastDay: 'Am letzten Tag jedes Monats',
  },
  status: {
    nextToday: 'Nächste: heute um {{time}}',
    nextTomorrow: 'Nächste: morgen um {{time}}',
    nextOnDate: 'Nächste: {{date}} um {{time}}',
    disabled: 'Ausgeschaltet',
    noWeekday: 'Kein Tag gewählt',
    expired: 'Dieser Zeitpunkt ist vorbei',
    overLimit: 'Nicht geplant: zu viele Erinnerungen',
  },
  banner: {
    permissionDenied:
      'Mitteilungen sind für Rangeline ausgeschaltet, daher erreichen dich deine Erinnerungen nicht.',
    openSettings: 'Einstellungen öffnen',
    schedulingFailed:
      'Deine Erinnerungen sind gespeichert, aber nicht alle ließen sich planen.',
    overLimit:
      'Dieses Gerät kann keine weiteren Erinnerungen planen. Schalte einige aus oder wähle weniger Wochentage.',
  },
  editor: {
    newTitle: 'Neue Erinnerung',
    editTitle: 'Erinnerung bearbeiten',
    enabled: 'Erinnere mich',
    time: 'Uhrzeit',
    repeat: 'Wiederholen',
    rules: {
      once: 'Einmal',
      daily: 'Täglich',
      weekly: 'Wöchentlich',
      monthly: 'Monatlich',
    },
    date: 'Datum',
    weekdays: 'Wochentage',
    dayOfMonth: 'Tag im Monat',
    shortMonthHint: 'In kürzeren Monaten wirst du am letzten Tag erinnert.',
    weekdayRequired: 'Wähle mindestens einen Tag.',
    futureRequired: 'Wähle einen Zeitpunkt in der Zukunft.',
    delete: 'Erinnerung löschen',
    deleteTitle: 'Diese Erinnerung löschen?',
    deleteMessage: 'Deine Werte bleiben erhalten.',
  },
};
