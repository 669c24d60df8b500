export const metricDetail = {
  edit: 'Edit metric',
  addValue: 'Add value',
  versusLastWeek: '{{change}} vs last week',
  trendHint:
    'A trend arrow needs values on two days this week and two last week.',
  emptyMessage: {
    manual: 'Add one, and your chart starts here.',
    imported: 'Your chart starts with the first imported value.',
  },
  removed: {
    title: 'Metric removed',
    message: 'This metric was deleted, or it is not on this device.',
    action: 'Back to dashboards',
  },
  period: {
    label: 'Period',
    short: { '7D': '7D', '30D': '30D', '90D': '90D', '1Y': '1Y', all: 'All' },
    spoken: {
      '7D': '7 days',
      '30D': '30 days',
      '90D': '90 days',
      '1Y': '1 year',
      all: 'All time',
    },
  },
  chart: {
    dates: '{{start}} – {{end}}',
    target: 'Target {{range}}',
    weekOf: 'Week of {{date}}',
    averages: {
      week: 'Weekly averages',
      month: 'Monthly averages',
      year: 'Yearly averages',
    },
    dailyAverages: {
      week: 'Daily average by week',
      month: 'Daily average by month',
      year: 'Daily average by year',
    },
    emptyTitle: 'No values in this period',
    emptyMessage: 'Add one, or choose a longer period.',
    spokenDates: 'Chart from {{start}} to {{end}}',
    spokenStatistics:
      'Lowest {{lowest}}, average {{average}}, highest {{highest}}',
  },
  statistics: { lowest: 'Lowest', average: 'Average', highest: 'Highest' },
  milestones: {
    title: 'Milestones',
    add: 'Add milestone',
    emptyTitle: 'Set a milestone',
    emptyMessage: 'Choose a target and a date',
    showEarlier_one: 'Show {{count}} earlier milestone',
    showEarlier_other: 'Show {{count}} earlier milestones',
  },
  values: {
    title: 'Values',
    dailyValue: {
      sum: 'Total of {{entryCount}} values',
      avg: 'Average of {{entryCount}} values',
      last: 'Last of {{entryCount}} values',
    },
  },
};
