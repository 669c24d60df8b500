export const metricEditor = {
  newTitle: 'New metric',
  editTitle: 'Edit metric',
  name: 'Name',
  namePlaceholder: 'Weight, savings, pages read',
  unit: 'Unit',
  optional: 'Optional',
  unitLocked: 'The unit cannot change while the metric is linked.',
  unitNotConverted:
    'Changing the unit does not convert your values and targets. They keep their numbers.',
  decimals: 'Decimals',
  aggregation: {
    label: 'Several values in one day',
    last: 'Last',
    sum: 'Sum',
    avg: 'Average',
    mismatch:
      '{{name}} needs “{{suggested}}” for several values in one day. This metric uses “{{current}}”.',
    useSuggested: 'Use “{{suggested}}”',
    examples: {
      last: 'Weigh 75, then 74: the day shows 74.',
      sum: 'Drink 250, then 500: the day shows 750.',
      avg: 'Rate your mood 6, then 8: the day shows 7.',
    },
  },
  rangeMin: 'Target from',
  rangeMax: 'Target to',
  noLimit: 'None',
  rangeInvalid: 'The lower limit must not be above the upper limit.',
  direction: { label: 'A good change is', higher: 'Higher', lower: 'Lower' },
  dashboard: {
    label: 'Dashboard',
    new: 'New dashboard',
    newName: 'Name of the new dashboard',
  },
  source: {
    label: 'Values come from',
    kinds: { manual: 'Me', health: 'Health', external: 'A service' },
    choose: 'Choose what to import',
    required: 'Choose what to import, or switch to “Me”.',
    unlinked: 'Imports will stop. The values you already have stay.',
    title: '{{origin}} · {{name}}',
    unknown: 'Linked source',
    unknownHint: 'Its details are not available on this device',
    converted: 'Converted from {{sourceUnit}} to {{unit}}',
    automatic: 'Values arrive by themselves',
    unitChoice: 'Show the values in',
    startDate: 'Imports values from {{date}} onward.',
    startDateAfterLatest:
      'Imports values from {{date}} onward, the day after your latest value, so that no day is counted twice.',
    setUp: {
      health: {
        title: 'Set up health import',
        hint: 'Health data is not available yet',
      },
      external: {
        title: 'Connect a service',
        hint: 'No more typing values',
      },
    },
  },
  delete: {
    action: 'Delete metric',
    title: 'Delete “{{name}}”?',
    message:
      'Its values, milestones and reminders will be deleted too. This cannot be undone.',
  },
};
