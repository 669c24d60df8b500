export const backup = {
  counts: {
    dashboards: 'Dashboards',
    metrics: 'Metrics',
    entries: 'Values',
    milestones: 'Milestones',
    reminders: 'Reminders',
    inserted: 'Added',
    updated: 'Updated',
    undeleted: 'Brought back',
    unchanged: 'Already here',
  },
  progress: {
    exporting: 'Preparing your file',
    reading: 'Opening the file',
    validating: 'Checking the backup',
    syncing: 'Syncing with your account first',
    merging: 'Restoring your data',
  },
  export: {
    title: 'Export data',
    heading: 'Your data, to keep',
    subheading: 'With every value and note',
    formatTitle: 'Format',
    backup: {
      title: 'Backup',
      subtitle: 'Everything, ready to restore',
      hint: 'Keep it somewhere other than this device. Anyone who has the file can read it.',
      action: 'Export backup',
      success: 'Backup exported',
    },
    csv: {
      title: 'Spreadsheet',
      subtitle: 'Your values as a CSV file',
      hint: 'A spreadsheet cannot be restored. To keep your data safe, export a backup too.',
      action: 'Export spreadsheet',
      success: 'Spreadsheet exported',
    },
    empty: {
      title: 'Nothing to export yet',
      message:
        'Once you track something, you can save it here as a backup or a spreadsheet.',
      action: 'Create a dashboard',
    },
  },
  csv: {
    columns: {
      dashboard: 'Dashboard',
      metric: 'Metric',
      unit: 'Unit',
      date: 'Date',
      time: 'Time',
      value: 'Value',
      note: 'Note',
      origin: 'Source',
      utcOffset: 'UTC offset (hours)',
    },
    origins: {
      manual: 'Manual',
      health: 'Health',
      external: 'Connected service',
      assistant: 'AI assistant',
    },
  },
  restore: {
    title: 'Restore a backup',
    heading: 'Bring your numbers back',
    message:
      'Choose a backup that you exported from Rangeline, on this device or another.',
    preview: {
      title: 'You see it first',
      subtitle: 'Nothing changes until you confirm',
    },
    merge: {
      title: 'Nothing is deleted',
      subtitle: 'Your newer values and edits stay',
    },
    undelete: {
      title: 'Deleted items return',
      subtitle: 'If they are in the backup',
    },
    chooseFile: 'Choose a backup file',
    chooseOtherFile: 'Choose another file',
    exportedAt: 'Backup of {{date}}',
    metricCount_one: '{{number}} metric',
    metricCount_other: '{{number}} metrics',
    entryCount_one: '{{number}} value',
    entryCount_other: '{{number}} values',
    mergeHint:
      'This is merged with what you have. Nothing is deleted, and newer edits stay.',
    action: 'Restore',
    stop: {
      title: 'Stop restoring?',
      message:
        'What has been restored so far stays. Restore the same file again to get the rest.',
      confirm: 'Stop',
      cancel: 'Keep restoring',
    },
    changed: {
      title: 'Backup restored',
      message: 'Your dashboards are ready.',
    },
    unchanged: {
      title: 'Already up to date',
      message: 'You have everything in this backup, so nothing was changed.',
    },
    countsTitle: 'Values, metrics and other items',
    openDashboards: 'Go to dashboards',
  },
  errors: {
    writeFailed: {
      title: 'Export failed',
      message:
        'The file could not be written. Free up some storage and try again.',
    },
    exportTooLarge: {
      title: 'Too much data for one backup',
      message:
        'A backup over {{maxMegabytes}} MB could not be restored. Export a spreadsheet instead.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup is {{maxMegabytes}} MB at most. Nothing was changed.',
    },
    unreadable: {
      title: 'This file could not be read',
      message:
        'Check that it is a Rangeline backup and has finished downloading. Nothing was changed.',
    },
    empty: {
      title: 'This file is empty',
      message: 'Download or export the backup again. Nothing was changed.',
    },
    notBackup: {
      title: 'This is not a Rangeline backup',
      message:
        'Look for a file whose name starts with “rangeline-backup”. Spreadsheets cannot be restored. Nothing was changed.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message:
        'The end of the file is missing. Download or export it again. Nothing was changed.',
    },
    malformed: {
      title: 'This backup is damaged',
      message:
        'Part of it cannot be read. If you edited the file, use the original. Nothing was changed.',
    },
    newerVersion: {
      title: 'This backup needs a newer app',
      message:
        'It was made with a newer version of Rangeline. Update the app and try again. Nothing was changed.',
    },
    invalidField: {
      title: 'This backup has invalid data',
      message:
        'The problem is at “{{fieldPath}}”. If you edited the file, use the original. Nothing was changed.',
    },
    offline: {
      title: 'You are offline',
      message:
        'Your account has to sync before a restore. Connect to the internet and try again.',
    },
    syncFailed: {
      title: 'Sync did not finish',
      message:
        'Your account has to sync before a restore. Try again in a moment.',
    },
    storageFailed: {
      title: 'The restore did not finish',
      message:
        'Nothing was lost. Free up some storage, then restore again to get the rest.',
    },
    unknown: {
      title: 'That did not work',
      message: 'Try again in a moment.',
    },
  },
};
