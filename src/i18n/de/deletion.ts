import type { Translations } from '../en';

export const deletion: Translations['deletion'] = {
  title: 'Alle Daten löschen',
  accountTitle: 'Konto löschen',
  heading: 'Das ist endgültig',
  subheading: 'Nur ein Backup bringt deine Daten zurück',
  exportFirst: 'Erst Backup exportieren',
  device: {
    title: 'Alles auf diesem Gerät',
    subtitle:
      'Dashboards, Kennzahlen, Werte, Meilensteine, Erinnerungen, Widget-Daten und Einstellungen',
  },
  accountData: {
    title: 'Alles in deinem Konto',
    subtitle:
      'Synchronisierte Daten, Verbindungen und KI-Tokens. Andere Geräte werden abgemeldet und behalten ihre Kopie.',
  },
  account: 'Auch mein Konto löschen',
  subscriptionNotice:
    'Ein Abo endet dadurch nicht. Kündige es im Store, um nicht weiter zu zahlen.',
  signedOutNotice:
    'Du bist abgemeldet, daher bleiben die Daten von {{email}} erhalten. Melde dich an, um auch sie zu löschen.',
  confirmationLabel: 'Gib zur Bestätigung {{word}} ein',
  confirmationError: 'Gib zuerst {{word}} ein, in Großbuchstaben.',
  action: 'Alles löschen',
  accountAction: 'Konto und Daten löschen',
  success: 'Alle deine Daten wurden gelöscht',
  errors: {
    offline:
      'Du bist offline, daher wurde nichts gelöscht. Verbinde dich und versuche es erneut.',
    signedOut:
      'Du wurdest abgemeldet, daher wurde auf diesem Gerät nichts gelöscht.',
    unconfirmed:
      'Rangeline hat das Löschen nicht bestätigt, daher wurde auf diesem Gerät nichts gelöscht. Versuche es gleich noch einmal.',
    storageFailed:
      'Auf diesem Gerät ließ sich nicht alles löschen. Versuche es erneut.',
  },
};
