export const search = {
  label: 'Search metrics',
  clear: 'Clear search',
  allMetrics: 'All metrics',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  noResults: {
    title: 'Nothing matches “{{query}}”',
    message: 'Try part of a metric’s name, or its unit.',
    action: 'Show all metrics',
  },
  noMetrics: {
    title: 'Nothing to search yet',
    message:
      'Add a metric to a dashboard, and you can find it here by name or unit.',
    action: 'Back to dashboards',
  },
};
