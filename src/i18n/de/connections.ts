import type { Translations } from '../en';

export const connections: Translations['connections'] = {
  title: 'Verbindungen',
  intro:
    'Verbundene Dienste füllen deine Kennzahlen für dich, auch wenn die App geschlossen ist.',
  available: 'Verfügbar',
  edit: 'Verbindungen bearbeiten',
  empty: {
    title: 'Noch keine Dienste',
    message:
      'Im Moment gibt es nichts zu verbinden. Neue Dienste erscheinen hier, sobald sie verfügbar sind.',
    action: 'Erneut prüfen',
  },
  missing: {
    title: 'Dienst nicht verfügbar',
    message:
      'Rangeline unterstützt diesen Dienst nicht mehr. Die importierten Werte bleiben erhalten.',
  },
  actions: {
    connect: 'Verbinden',
    reconnect: 'Neu verbinden',
    disconnect: 'Trennen',
    syncNow: 'Abrufen',
    renew: '$t(common.renewSubscription)',
    signIn: 'Anmelden',
    showConnection: 'Verbindung ansehen',
    editMetric: 'Quelle ändern',
    chooseUnit: 'Einheit wählen',
    spoken: '{{name}}: {{action}}',
  },
  states: {
    active: { badge: 'Aktiv', headline: 'Auf dem neuesten Stand' },
    syncing: { badge: 'Abruf läuft', headline: 'Neue Werte werden abgerufen' },
    importing: { badge: 'Import läuft', headline: 'Verlauf wird importiert' },
    slow: { badge: 'Langsam', headline: 'Es dauert länger als sonst' },
    overdue: { badge: 'Nicht aktuell', headline: 'Länger nicht abgerufen' },
    error: { badge: 'Problem', headline: 'Abruf gerade nicht möglich' },
    revoked: { badge: 'Kein Zugriff', headline: 'Zugriff beendet' },
    paused: { badge: 'Pausiert', headline: 'Import pausiert' },
    disconnected: { badge: 'Getrennt', headline: 'Nicht verbunden' },
  },
  synced: 'Letzter Abruf {{time}}',
  neverSynced: 'Noch nicht abgerufen',
  metricCount_one: '{{count}}\u00A0Kennzahl',
  metricCount_other: '{{count}}\u00A0Kennzahlen',
  nothingTracked: {
    headline: 'Verbunden',
    hint: 'Wähle, was du erfassen möchtest',
  },
  progress: {
    label: 'Fortschritt des Imports',
    starting: 'Die neuesten Werte kommen zuerst',
    reached_one: 'Zurück bis {{month}} · {{countText}}\u00A0Wert',
    reached_other: 'Zurück bis {{month}} · {{countText}}\u00A0Werte',
  },
  problems: {
    slow: '{{name}} antwortet nur langsam. Neue Werte erscheinen, sobald sie da sind.',
    overdue: 'Bei {{name}} gibt es vielleicht neuere Werte als hier.',
    paused:
      'Rangeline Plus ist abgelaufen, daher pausiert der Import. Deine Werte sind sicher, und die Lücke füllt sich, sobald du verlängerst.',
    disconnected:
      '{{name}} ist getrennt, daher kommen keine neuen Werte. Verbinde den Dienst erneut, dann füllt sich die Lücke.',
    retryAt: '{{cause}} Wir versuchen es um {{time}} erneut.',
    retryOn: '{{cause}} Wir versuchen es am {{date}} um {{time}} erneut.',
    retrying: '{{cause}} Wir versuchen es erneut.',
  },
  errors: {
    access_refused: {
      title: 'Zugriff verweigert',
      cause:
        '{{name}} hat unsere Anfrage abgelehnt. Meist hilft es, neu zu verbinden.',
    },
    access_revoked: {
      title: 'Zugriff beendet',
      cause:
        '{{name}} erlaubt den Zugriff nicht mehr. Deine Werte sind sicher, und die Lücke füllt sich, sobald du neu verbindest.',
    },
    client_rejected: {
      title: 'Problem bei uns',
      cause: '{{name}} hat Rangeline nicht erkannt. Du musst nichts tun.',
    },
    incompatible_unit: {
      title: 'Eine Einheit passt nicht',
      cause:
        'Werte von {{name}} lassen sich nicht in die Einheit einer verknüpften Kennzahl umrechnen. Öffne die Kennzahl und wähle eine andere Einheit.',
    },
    internal_error: {
      title: 'Problem bei uns',
      cause: 'Bei uns ist etwas schiefgelaufen.',
    },
    invalid_response: {
      title: 'Unlesbare Antwort',
      cause: '{{name}} hat Daten gesendet, die wir nicht lesen konnten.',
    },
    provider_timeout: {
      title: 'Dienst war zu langsam',
      cause: '{{name}} hat zu lange nicht geantwortet.',
    },
    provider_unavailable: {
      title: 'Dienst hat nicht geantwortet',
      cause: '{{name}} antwortet nicht.',
    },
    rate_limited: {
      title: 'Dienst war ausgelastet',
      cause: '{{name}} ist ausgelastet.',
    },
  },
  metricNotices: {
    importing: 'Verlauf von {{name}} wird importiert',
    signedOut: {
      label: 'Abgemeldet',
      message:
        'Diese Kennzahl erhält ihre Werte von einem verbundenen Dienst. Melde dich an, um neue zu bekommen.',
    },
    unchecked: {
      label: 'Nicht geprüft',
      message:
        'Wir konnten den Dienst hinter dieser Kennzahl nicht prüfen. Vielleicht gibt es neuere Werte.',
    },
    unavailable: {
      label: 'Keine Quelle',
      message:
        'Der Dienst hinter dieser Kennzahl bietet ihre Werte nicht mehr an. Deine bisherigen bleiben erhalten.',
    },
    denied: {
      label: 'Nicht geteilt',
      message:
        '{{name}} teilt diese Werte nicht mit Rangeline. Verbinde neu und erlaube sie.',
    },
    incompatibleUnit: {
      label: 'Einheit prüfen',
      message:
        'Werte von {{name}} lassen sich nicht in die Einheit dieser Kennzahl umrechnen.',
    },
  },
  data: {
    title: 'Daten',
    notShared: 'Nicht mit Rangeline geteilt',
    allow: 'Erlauben',
  },
  howItWorks: {
    title: 'So funktioniert es',
    consent: {
      title: 'Du wählst, was du teilst',
      hint: 'Du kannst {{name}} jederzeit trennen',
    },
    history: {
      title: 'Ein Jahr Verlauf',
      hint: 'Deine Diagramme sind von Anfang an gefüllt',
    },
    updates: {
      title: 'Jede Stunde neue Werte',
      hint: 'Sie kommen auf all deinen Geräten an',
    },
  },
  activity: {
    title: 'Letzte Aktivität',
    empty: 'Der erste Abruf erscheint hier.',
    unavailable: 'Die letzte Aktivität konnte nicht geladen werden.',
    nothingNew: 'Nichts Neues',
    added_one: '{{countText}} neuer Wert',
    added_other: '{{countText}} neue Werte',
    corrected_one: '{{countText}} Wert korrigiert',
    corrected_other: '{{countText}} Werte korrigiert',
    deleted_one: '{{countText}} Wert entfernt',
    deleted_other: '{{countText}} Werte entfernt',
    skipped_one: '{{countText}} ungültiger Wert übersprungen',
    skipped_other: '{{countText}} ungültige Werte übersprungen',
    triedAgain: 'erneut versucht',
  },
  disconnect: {
    title: '{{name}} trennen?',
    message:
      'Rangeline gibt den Zugriff ab, und es kommen keine neuen Werte mehr. Deine bisherigen Werte bleiben erhalten.',
    done: '{{name}} ist getrennt.',
  },
  syncDeferred: '{{name}} bittet uns, mit dem nächsten Abruf zu warten.',
};
