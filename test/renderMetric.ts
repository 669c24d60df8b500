import type { Entry, Metric, Milestone } from '@rangeline/core';
import { buildDashboard, buildMetric, METRIC_ID } from './builders';
import type { TestPlatform } from './createTestPlatform';
import { renderApp } from './renderApp';

interface RenderMetricOptions {
  metric?: Partial<Metric>;
  entries?: Entry[];
  milestones?: Milestone[];
  platform?: TestPlatform;
}

/** Launches the app with the deep link to the default metric. */
export function renderMetric({
  metric,
  platform,
  ...rows
}: RenderMetricOptions = {}) {
  return renderApp({
    platform,
    rows: {
      dashboards: [buildDashboard()],
      metrics: [buildMetric(metric)],
      ...rows,
    },
    path: `metrics/${METRIC_ID}`,
  });
}
