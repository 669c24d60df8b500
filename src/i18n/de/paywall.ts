import type { Translations } from '../en';

export const paywall: Translations['paywall'] = {
  title: 'Rangeline Plus',
  tagline: 'Weniger tippen. Deine Zahlen, überall.',
  benefits: {
    connections: {
      title: 'Verbundene Dienste',
      subtitle: 'Werte kommen von selbst',
    },
    sync: { title: 'Sync', subtitle: 'Derselbe Stand auf Handy und Tablet' },
    assistants: {
      title: 'KI-Assistenten',
      subtitle: 'Zahlen abfragen oder Werte eintragen',
    },
  },
  monthly: 'Monatlich',
  cancelAnyTime: 'Jederzeit kündbar',
  perMonth: '/ Monat',
  loadingPrice: 'Preis wird geladen',
  priceUnavailable: 'Preis nicht verfügbar',
  subscribe: 'Abonnieren',
  restore: 'Kauf wiederherstellen',
  renewalTerms: 'Verlängert sich monatlich bis zur Kündigung.',
  terms: 'Bedingungen',
  restored: 'Dein Kauf wurde wiederhergestellt.',
  notice: {
    storeUnavailable:
      'Der Store antwortet nicht. Prüfe deine Verbindung und versuche es erneut.',
    pending:
      'Dein Kauf wartet auf Freigabe. Rangeline Plus startet, sobald der Store ihn bestätigt.',
    cancelled: 'Kauf abgebrochen. Dir wurde nichts berechnet.',
    purchaseFailed:
      'Der Kauf hat nicht geklappt. Prüfe deine Verbindung und Zahlungsmethode.',
    nothingToRestore:
      'Dieses Store-Konto hat kein aktives Abo. Wenn du woanders abonniert hast, melde dich mit derselben E-Mail-Adresse an.',
    restoreFailed:
      'Dein Kauf ließ sich nicht wiederherstellen. Prüfe deine Verbindung und versuche es erneut.',
    inUse:
      'Dein Abo wird von einem anderen Rangeline-Konto genutzt. Stelle den Kauf wieder her, um es hierher zu holen.',
    invalid:
      'Der Store konnte deinen Kauf nicht bestätigen. Versuche, ihn wiederherzustellen.',
  },
};
