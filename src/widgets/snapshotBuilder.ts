import { shiftDate, TREND_WINDOW_DAYS } from '@rangeline/core';
import { createFormatter } from '../format/createFormatter';
import type { DeviceServices } from '../services/createDeviceServices';
import type { TrackedMetric } from '../store/tracker';
import { selectDefaultMetrics } from './defaultMetrics';
import {
  describeWidgetMetric,
  type MetricDescription,
} from './describeWidgetMetric';
import type { WidgetSnapshot } from './WidgetSnapshot';

// By the last day every trend has lapsed, so that day stays correct until the app runs again.
const SNAPSHOT_DAY_COUNT = TREND_WINDOW_DAYS + 1;

const METRICS_PER_BATCH = 4;

/** Caches each metric's description until the metric changes. */
export interface SnapshotBuilder {
  /** Describes a few uncached metrics, and returns whether any remain. */
  prepareBatch(): boolean;
  buildSnapshot(): WidgetSnapshot;
}

/** The builder keeps the date, language and locale of its creation. */
export function createSnapshotBuilder({
  tracker,
  calendar,
  localization,
}: DeviceServices): SnapshotBuilder {
  const { currentDate, localeSettings } = calendar.store.getState();
  const dailyFormatters = Array.from(
    { length: SNAPSHOT_DAY_COUNT },
    (_, index) =>
      createFormatter(
        localeSettings,
        localization.i18n,
        shiftDate(currentDate, index),
      ),
  );
  const { t } = dailyFormatters[0];
  const descriptions = new WeakMap<TrackedMetric, MetricDescription>();

  function getDescription(trackedMetric: TrackedMetric): MetricDescription {
    const description =
      descriptions.get(trackedMetric) ??
      describeWidgetMetric(trackedMetric, dailyFormatters);
    descriptions.set(trackedMetric, description);
    return description;
  }

  return {
    prepareBatch() {
      const { trackedMetrics } = tracker.store.getState();
      const uncachedMetrics = trackedMetrics.filter(
        trackedMetric => !descriptions.has(trackedMetric),
      );
      uncachedMetrics.slice(0, METRICS_PER_BATCH).forEach(getDescription);
      return uncachedMetrics.length > METRICS_PER_BATCH;
    },

    buildSnapshot() {
      const { trackedMetrics } = tracker.store.getState();
      const defaultMetrics = selectDefaultMetrics(trackedMetrics);
      return {
        emptyText: t('widgets.noMetrics'),
        removedText: t('widgets.metricRemoved'),
        metrics: trackedMetrics.map(trackedMetric => ({
          ...getDescription(trackedMetric),
          isDefault: defaultMetrics.includes(trackedMetric),
        })),
      };
    },
  };
}
