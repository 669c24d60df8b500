export const health = {
  title: 'Health import',
  linkedCount: '{{count}} linked',
  problem: 'Problem',
  stores: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  types: {
    steps: 'Steps',
    weight: 'Weight',
    restingHeartRate: 'Resting heart rate',
    sleep: 'Sleep',
    activeCalories: 'Active calories',
    workouts: 'Workouts',
  },
  typeHints: {
    steps: 'Each day’s total',
    weight: 'Every weigh-in',
    restingHeartRate: 'One value a day',
    sleep: 'Time asleep each night',
    activeCalories: 'Burned by moving',
    workouts: 'Calories per day',
  },
  stepsUnit: 'steps',
  intro:
    'Choose what to track. Up to a year of history arrives right away, and new values whenever you open Rangeline.',
  summary: {
    notLinked: 'Nothing linked on this device',
    importing: 'Importing history · {{percent}}%',
    neverImported: 'Nothing imported yet',
    imported: 'Last import {{time}}',
  },
  sections: { linked: 'Linked', available: 'Available' },
  privacy:
    'Rangeline asks only for the data you choose, and never changes anything in {{store}}.',
  unlinkHint: 'To stop an import, edit its metric. The values stay.',
  actions: {
    importNow: 'Import now',
    importHere: 'Import on this device',
    allowAccess: 'Allow access',
    openSettings: 'Open {{store}}',
    update: 'Get {{store}}',
    retry: 'Try again',
  },
  unavailable: {
    title: '{{store}} is not available',
    message:
      'This device cannot share health data with Rangeline. You can still add values yourself.',
    action: 'Check again',
  },
  updateRequired: {
    title: '{{store}} needs an update',
    message:
      'Install or update it in Google Play, then come back to import your health data.',
    action: 'Open Google Play',
  },
  states: {
    imported: { label: 'Active' },
    importing: {
      label: 'Importing',
      message: 'Importing history from {{store}}',
    },
    scheduled: {
      label: 'Starts soon',
      message:
        'The import starts on {{date}}, after your latest value, so that no day is counted twice.',
    },
    noAccess: {
      label: 'No access',
      message: 'Rangeline is not allowed to read this from {{store}}.',
    },
    noAccessOrData: {
      label: 'No access or no data',
      message:
        'Nothing has arrived yet. To check access in Health, tap your picture, then Apps, then Rangeline.',
    },
    noData: {
      label: 'No data',
      message:
        '{{store}} has nothing for this yet. Check that your watch or fitness app shares it there.',
    },
    failed: {
      label: 'Import failed',
      message: 'The last import did not finish. Your values are safe.',
    },
    unavailable: {
      label: 'Unavailable',
      message:
        '{{store}} is not available on this device, so no new values arrive.',
    },
    updateRequired: {
      label: 'Update needed',
      message: '{{store}} needs an update before new values can arrive.',
    },
    otherDevice: {
      label: 'Other device',
      message:
        'This metric was linked on another device or restored from a backup. It is not imported here.',
    },
  },
};
