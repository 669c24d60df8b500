import type { Translations } from '../en';

export const authorization: Translations['authorization'] = {
  title: '{{name}} verbinden',
  opening: {
    title: '{{name}} wird geöffnet',
    message: 'Dort meldest du dich an und wählst, was du mit Rangeline teilst.',
  },
  completing: {
    title: 'Gleich geschafft',
    message: 'Wir bestätigen deine Auswahl bei {{name}}.',
  },
  secureHost: 'Sichere Seite auf {{host}}',
  insecureHost: 'Unverschlüsselte Seite auf {{host}}',
  connected: '{{name}} ist verbunden.',
  cancelled: 'Abgebrochen. Es wurde nichts geändert.',
  notNow: 'Nicht jetzt',
  failures: {
    denied: {
      title: 'Zugriff nicht erlaubt',
      message:
        'Es wurde nichts geteilt. Erlaube den Zugriff auf der Seite von {{name}}, um deine Werte zu importieren.',
    },
    offline: {
      title: 'Du bist offline',
      message: 'Verbinde dich mit dem Internet und versuche es erneut.',
    },
    unavailable: {
      title: '{{name}} antwortet nicht',
      message:
        'Prüfe deine Internetverbindung oder versuche es gleich noch einmal.',
    },
    expired: {
      title: 'Das hat zu lange gedauert',
      message: 'Zu deiner Sicherheit läuft das Verbinden nach zehn Minuten ab.',
    },
    otherAccount: {
      title: 'Das ist ein anderes Konto',
      message:
        'Melde dich mit deinem bisherigen Konto bei {{name}} an. Um das Konto zu wechseln, trenne {{name}} zuerst.',
    },
    subscriptionEnded: {
      title: 'Rangeline Plus ist abgelaufen',
      message: 'Verlängere es, um {{name}} zu verbinden.',
    },
    unknown: {
      title: 'Verbinden fehlgeschlagen',
      message: 'Es wurde nichts geändert. Versuche es gleich noch einmal.',
    },
  },
};
