import type { Translations } from '../en';

export const common: Translations['common'] = {
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  loading: 'Wird geladen',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  undo: 'Rückgängig',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  changeSign: 'Vorzeichen von {{label}} ändern',
  saveFailed:
    'Das konnte nicht gespeichert werden. Gib Speicherplatz frei und versuche es erneut.',
  renewSubscription: 'Rangeline Plus verlängern',
  request: {
    offline: {
      title: 'Du bist offline',
      message: 'Verbinde dich mit dem Internet, um diese Liste zu sehen.',
      lastKnown: 'Du bist offline. Das ist der letzte bekannte Stand.',
      error:
        'Du bist offline. Verbinde dich mit dem Internet und versuche es erneut.',
    },
    failed: {
      title: 'Die Liste konnte nicht geladen werden',
      message:
        'Rangeline antwortet gerade nicht. Versuche es gleich noch einmal.',
      lastKnown:
        'Aktualisieren fehlgeschlagen. Das ist der letzte bekannte Stand.',
      error: 'Das hat nicht geklappt. Versuche es gleich noch einmal.',
    },
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Alles, was du gespeichert hast, ist noch da. Wenn das öfter passiert, aktualisiere Rangeline.',
    action: 'Zurück zu den Dashboards',
  },
  time: {
    today: 'Heute',
    yesterday: 'Gestern',
    tomorrow: 'Morgen',
    dayAndTime: '{{day}}, {{time}}',
    justNow: 'gerade eben',
    minutesAgo: 'vor {{count}} Min.',
    hoursAgo_one: 'vor {{count}} Stunde',
    hoursAgo_other: 'vor {{count}} Stunden',
    onDate: 'am {{date}}',
  },
};
