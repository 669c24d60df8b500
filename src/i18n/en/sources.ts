export const sources = {
  origins: {
    health: 'Health',
    external: 'Connected service',
    assistant: 'AI assistant',
  },
  linked: '{{dashboard}} › {{metric}}',
  linkedConverted: '{{dashboard}} › {{metric}} · {{sourceUnit}} to {{unit}}',
  notTracked: 'Not tracked',
  track: {
    action: 'Track',
    title: 'Track {{name}}',
    newMetric: 'New metric',
    newMetricHint: 'Set up for you, with up to a year of history',
    existingMetrics: 'Or add the values to one of your metrics',
    showAll: 'Choose from all my metrics',
    unavailable: 'This source is no longer available.',
  },
};
