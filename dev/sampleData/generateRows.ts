import type { RowSet } from '@rangeline/core';
import { buildRows } from './buildRows';
import { SAMPLE_SPECS } from './sampleSpecs';
import type { DashboardSpec, EndTime, MetricSpec } from './specs';

const METRICS_PER_DASHBOARD = 10;
const DAYS_PER_YEAR = 365;
// Above the seeds of the sample data, so that both fit on one device.
const FIRST_SEED = 100;

const METRIC_TEMPLATES = SAMPLE_SPECS.flatMap(spec => spec.metrics);

interface GeneratorOptions extends EndTime {
  metricCount: number;
  yearCount: number;
}

function createMetricSpec(index: number, dayCount: number): MetricSpec {
  const { fields, history, milestones } =
    METRIC_TEMPLATES[index % METRIC_TEMPLATES.length];
  return {
    seed: FIRST_SEED + index,
    fields: { ...fields, name: `${fields.name} ${index + 1}` },
    history: history && { ...history, dayCount, intervalDays: 1 },
    milestones,
  };
}

function createDashboardSpec(
  index: number,
  allMetrics: MetricSpec[],
): DashboardSpec {
  const { fields } = SAMPLE_SPECS[index % SAMPLE_SPECS.length];
  const startIndex = index * METRICS_PER_DASHBOARD;
  return {
    seed: FIRST_SEED + index,
    fields: { ...fields, name: `Dashboard ${index + 1}` },
    metrics: allMetrics.slice(startIndex, startIndex + METRICS_PER_DASHBOARD),
  };
}

/** Generates `metricCount × yearCount × 365` daily entries, with ten metrics to a dashboard. */
export function generateRows({
  metricCount,
  yearCount,
  ...endTime
}: GeneratorOptions): RowSet {
  const metrics = Array.from({ length: metricCount }, (_metric, index) =>
    createMetricSpec(index, yearCount * DAYS_PER_YEAR),
  );
  const dashboardCount = Math.ceil(metricCount / METRICS_PER_DASHBOARD);
  const dashboards = Array.from(
    { length: dashboardCount },
    (_dashboard, index) => createDashboardSpec(index, metrics),
  );
  return buildRows(dashboards, endTime);
}
