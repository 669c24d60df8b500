import type { Translations } from '../en';

export const backup: Translations['backup'] = {
  counts: {
    dashboards: 'Dashboards',
    metrics: 'Kennzahlen',
    entries: 'Werte',
    milestones: 'Meilensteine',
    reminders: 'Erinnerungen',
    inserted: 'Hinzugefügt',
    updated: 'Aktualisiert',
    undeleted: 'Zurückgeholt',
    unchanged: 'Schon da',
  },
  progress: {
    exporting: 'Deine Datei wird erstellt',
    reading: 'Die Datei wird geöffnet',
    validating: 'Das Backup wird geprüft',
    syncing: 'Zuerst wird synchronisiert',
    merging: 'Wird wiederhergestellt',
  },
  export: {
    title: 'Daten exportieren',
    heading: 'Deine Daten gehören dir',
    subheading: 'Mit allen Werten und Notizen',
    formatTitle: 'Format',
    backup: {
      title: 'Backup',
      subtitle: 'Alles, zum Wiederherstellen',
      hint: 'Bewahre es nicht nur auf diesem Gerät auf. Wer die Datei hat, kann sie lesen.',
      action: 'Backup exportieren',
      success: 'Backup exportiert',
    },
    csv: {
      title: 'Tabelle',
      subtitle: 'Deine Werte als CSV-Datei',
      hint: 'Wähle beim Import das Komma als Trennzeichen und den Punkt als Dezimalzeichen. Wiederherstellen lässt sich nur ein Backup.',
      action: 'Tabelle exportieren',
      success: 'Tabelle exportiert',
    },
    empty: {
      title: 'Noch nichts zu exportieren',
      message:
        'Sobald du etwas erfasst, kannst du es hier als Backup oder Tabelle sichern.',
      action: 'Dashboard erstellen',
    },
  },
  csv: {
    columns: {
      dashboard: 'Dashboard',
      metric: 'Kennzahl',
      unit: 'Einheit',
      date: 'Datum',
      time: 'Uhrzeit',
      value: 'Wert',
      note: 'Notiz',
      origin: 'Quelle',
      utcOffset: 'Abstand zu UTC (Stunden)',
    },
    origins: {
      manual: 'Manuell',
      health: 'Health',
      external: 'Verbundener Dienst',
      assistant: 'KI-Assistent',
    },
  },
  restore: {
    title: 'Backup wiederherstellen',
    heading: 'Hol deine Zahlen zurück',
    message:
      'Wähle ein Backup, das du auf diesem oder einem anderen Gerät exportiert hast.',
    preview: {
      title: 'Du siehst es vorher',
      subtitle: 'Nichts ändert sich, bis du bestätigst',
    },
    merge: {
      title: 'Nichts wird gelöscht',
      subtitle: 'Neuere Werte und Änderungen bleiben',
    },
    undelete: {
      title: 'Gelöschtes kommt zurück',
      subtitle: 'Wenn es im Backup enthalten ist',
    },
    chooseFile: 'Backup-Datei wählen',
    chooseOtherFile: 'Andere Datei wählen',
    exportedAt: 'Backup vom {{date}}',
    metricCount_one: '{{number}} Kennzahl',
    metricCount_other: '{{number}} Kennzahlen',
    entryCount_one: '{{number}} Wert',
    entryCount_other: '{{number}} Werte',
    mergeHint:
      'Das Backup wird mit deinen Daten zusammengeführt. Nichts wird gelöscht, und neuere Änderungen bleiben.',
    action: 'Wiederherstellen',
    stop: {
      title: 'Wiederherstellen beenden?',
      message:
        'Was schon wiederhergestellt ist, bleibt. Den Rest holst du später mit derselben Datei.',
      confirm: 'Beenden',
      cancel: 'Weitermachen',
    },
    changed: {
      title: 'Backup wiederhergestellt',
      message: 'Deine Dashboards sind bereit.',
    },
    unchanged: {
      title: 'Schon auf dem neuesten Stand',
      message:
        'Du hast bereits alles aus diesem Backup. Es wurde nichts geändert.',
    },
    countsTitle: 'Werte, Kennzahlen und mehr',
    openDashboards: 'Zu den Dashboards',
  },
  errors: {
    writeFailed: {
      title: 'Export fehlgeschlagen',
      message:
        'Die Datei ließ sich nicht schreiben. Gib Speicherplatz frei und versuche es erneut.',
    },
    exportTooLarge: {
      title: 'Zu viele Daten für ein Backup',
      message:
        'Ein Backup über {{maxMegabytes}} MB ließe sich nicht wiederherstellen. Exportiere stattdessen eine Tabelle.',
    },
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message:
        'Ein Backup hat höchstens {{maxMegabytes}} MB. Es wurde nichts geändert.',
    },
    unreadable: {
      title: 'Diese Datei ließ sich nicht lesen',
      message:
        'Prüfe, ob sie ein Rangeline-Backup und vollständig geladen ist. Es wurde nichts geändert.',
    },
    empty: {
      title: 'Diese Datei ist leer',
      message:
        'Lade oder exportiere das Backup erneut. Es wurde nichts geändert.',
    },
    notBackup: {
      title: 'Das ist kein Rangeline-Backup',
      message:
        'Suche eine Datei, deren Name mit „rangeline-backup“ beginnt. Tabellen lassen sich nicht wiederherstellen. Es wurde nichts geändert.',
    },
    truncated: {
      title: 'Dieses Backup ist unvollständig',
      message:
        'Das Ende der Datei fehlt. Lade oder exportiere sie erneut. Es wurde nichts geändert.',
    },
    malformed: {
      title: 'Dieses Backup ist beschädigt',
      message:
        'Ein Teil ist nicht lesbar. Falls du die Datei bearbeitet hast, nimm das Original. Es wurde nichts geändert.',
    },
    newerVersion: {
      title: 'Dafür ist ein Update nötig',
      message:
        'Das Backup stammt aus einer neueren Version von Rangeline. Aktualisiere die App und versuche es erneut. Es wurde nichts geändert.',
    },
    invalidField: {
      title: 'Ungültige Daten im Backup',
      message:
        'Der Fehler liegt bei „{{fieldPath}}“. Falls du die Datei bearbeitet hast, nimm das Original. Es wurde nichts geändert.',
    },
    offline: {
      title: 'Du bist offline',
      message:
        'Dein Konto muss vorher synchronisiert werden. Verbinde dich mit dem Internet und versuche es erneut.',
    },
    syncFailed: {
      title: 'Sync wurde unterbrochen',
      message:
        'Dein Konto muss vorher synchronisiert werden. Versuche es gleich noch einmal.',
    },
    storageFailed: {
      title: 'Nicht alles wurde wiederhergestellt',
      message:
        'Nichts ist verloren. Gib Speicherplatz frei und stelle das Backup erneut wieder her.',
    },
    unknown: {
      title: 'Das hat nicht geklappt',
      message: 'Versuche es gleich noch einmal.',
    },
  },
};
