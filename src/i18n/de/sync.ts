import type { Translations } from '../en';

export const sync: Translations['sync'] = {
  title: 'Sync',
  syncNow: 'Jetzt synchronisieren',
  badge: {
    off: 'Aus',
    signedOut: 'Abgemeldet',
    expired: 'Abgelaufen',
    confirming: 'Startet',
    offline: 'Offline',
    pending: '{{number}} ausstehend',
    rejected: '{{number}} abgelehnt',
    retrying: 'Neuer Versuch',
    syncing: 'Läuft',
    synced: 'Zuletzt {{timeAgo}}',
  },
  state: {
    off: 'Sync ist aus',
    signedOut: 'Für Sync anmelden',
    expired: 'Sync ist angehalten',
    confirming: 'Dein Kauf wird bestätigt',
    offline: 'Warten auf Verbindung',
    retrying: 'Sync wurde unterbrochen',
    syncing: 'Wird synchronisiert',
    synced: 'Auf dem neuesten Stand',
    partlySynced: 'Teilweise synchronisiert',
  },
  explanation: {
    off: 'Alles bleibt auf diesem Gerät. Rangeline Plus hält deine Geräte auf demselben Stand.',
    signedOut:
      'Deine Daten sind auf diesem Gerät sicher und werden nach der Anmeldung synchronisiert.',
    expired:
      'Rangeline Plus ist abgelaufen. Deine Daten sind auf diesem Gerät sicher und werden wieder synchronisiert, sobald du verlängerst.',
    confirming: 'Sync startet, sobald der Store ihn bestätigt hat.',
    offline:
      'Mach einfach weiter. Deine Änderungen sind gespeichert und werden übertragen, sobald du wieder online bist.',
    retrying:
      'Deine Änderungen sind auf diesem Gerät sicher. Rangeline versucht es von selbst erneut.',
  },
  lastSync: 'Letzter Sync {{timeAgo}}',
  progress: {
    upload: '{{completed}} von {{total}} hochgeladen',
    download: '{{completed}} von {{total}} geladen',
  },
  notice: {
    offline: 'Du bist offline. Sync geht weiter, sobald du wieder online bist.',
    failed: 'Sync wurde unterbrochen. Rangeline versucht es von selbst erneut.',
  },
  rejected: {
    title: 'Nicht synchronisiert',
    message_one:
      'Diese Änderung wurde abgelehnt und ist nur auf diesem Gerät. Bearbeite sie oder synchronisiere erneut.',
    message_other:
      'Diese Änderungen wurden abgelehnt und sind nur auf diesem Gerät. Bearbeite sie oder synchronisiere erneut.',
    more: 'Und {{number}} weitere',
    dashboard: 'Dashboard',
    metric: 'Kennzahl',
    milestone: 'Meilenstein · {{value}}',
    entry: 'Wert · {{value}} · {{day}}',
    deleted: '{{description}} · gelöscht',
  },
};
