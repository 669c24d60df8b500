import type { Translations } from '../en';

export const health: Translations['health'] = {
  title: 'Health-Import',
  linkedCount: '{{count}} verknüpft',
  problem: 'Problem',
  stores: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  types: {
    steps: 'Schritte',
    weight: 'Gewicht',
    restingHeartRate: 'Ruhepuls',
    sleep: 'Schlaf',
    activeCalories: 'Aktive Kalorien',
    workouts: 'Trainings',
  },
  typeHints: {
    steps: 'Summe pro Tag',
    weight: 'Jede Messung',
    restingHeartRate: 'Ein Wert pro Tag',
    sleep: 'Schlafdauer pro Nacht',
    activeCalories: 'Durch Bewegung verbrannt',
    workouts: 'Kalorien pro Tag',
  },
  stepsUnit: 'Schritte',
  intro:
    'Wähle, was du erfassen möchtest. Bis zu ein Jahr Verlauf kommt sofort an, neue Werte bei jedem Öffnen von Rangeline.',
  summary: {
    notLinked: 'Auf diesem Gerät nichts verknüpft',
    importing: 'Verlauf wird importiert · {{percent}} %',
    neverImported: 'Noch nichts importiert',
    imported: 'Letzter Import {{time}}',
  },
  sections: { linked: 'Verknüpft', available: 'Verfügbar' },
  privacy:
    'Rangeline fragt nur nach den Daten, die du auswählst, und ändert in {{store}} nie etwas.',
  unlinkHint:
    'Um einen Import zu beenden, bearbeite seine Kennzahl. Die Werte bleiben erhalten.',
  actions: {
    importNow: 'Jetzt importieren',
    importHere: 'Auf diesem Gerät importieren',
    allowAccess: 'Zugriff erlauben',
    openSettings: '{{store}} öffnen',
    update: '{{store}} laden',
    retry: 'Erneut versuchen',
  },
  unavailable: {
    title: '{{store}} ist nicht verfügbar',
    message:
      'Dieses Gerät kann keine Gesundheitsdaten mit Rangeline teilen. Du kannst Werte weiterhin selbst eintragen.',
    action: 'Erneut prüfen',
  },
  updateRequired: {
    title: '{{store}} braucht ein Update',
    message:
      'Installiere oder aktualisiere die App bei Google Play und komm dann zurück, um deine Gesundheitsdaten zu importieren.',
    action: 'Google Play öffnen',
  },
  states: {
    imported: { label: 'Aktiv' },
    importing: {
      label: 'Import läuft',
      message: 'Verlauf aus {{store}} wird importiert',
    },
    scheduled: {
      label: 'Startet bald',
      message:
        'Der Import beginnt am {{date}}, nach deinem letzten Wert, damit kein Tag doppelt zählt.',
    },
    noAccess: {
      label: 'Kein Zugriff',
      message: 'Rangeline darf diese Daten nicht aus {{store}} lesen.',
    },
    noAccessOrData: {
      label: 'Kein Zugriff oder keine Daten',
      message:
        'Bisher ist nichts angekommen. Prüfe den Zugriff in Health: Tippe auf dein Bild, dann auf „Apps“ und „Rangeline“.',
    },
    noData: {
      label: 'Keine Daten',
      message:
        '{{store}} hat dazu noch keine Daten. Prüfe, ob deine Uhr oder Fitness-App sie dort teilt.',
    },
    failed: {
      label: 'Importfehler',
      message:
        'Der letzte Import wurde nicht abgeschlossen. Deine Werte sind sicher.',
    },
    unavailable: {
      label: 'Nicht verfügbar',
      message:
        '{{store}} ist auf diesem Gerät nicht verfügbar, daher kommen keine neuen Werte an.',
    },
    updateRequired: {
      label: 'Update nötig',
      message: '{{store}} braucht ein Update, bevor neue Werte ankommen.',
    },
    otherDevice: {
      label: 'Anderes Gerät',
      message:
        'Diese Kennzahl wurde auf einem anderen Gerät verknüpft oder aus einem Backup wiederhergestellt. Hier wird sie nicht importiert.',
    },
  },
};
