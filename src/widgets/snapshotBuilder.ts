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

export type SnapshotBuilder = (
  trackedMetrics: TrackedMetric[],
) => WidgetSnapshot;

/**
 * Returns a builder for the current date, language and locale. It describes only
 * the metrics that changed since its previous call.
 */
export function createSnapshotBuilder({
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

  return function buildSnapshot(trackedMetrics) {
    const defaultMetrics = selectDefaultMetrics(trackedMetrics);
    return {
      emptyText: t('widgets.noMetrics'),
      removedText: t('widgets.metricRemoved'),
      metrics: trackedMetrics.map(trackedMetric => ({
        ...getDescription(trackedMetric),
        isDefault: defaultMetrics.includes(trackedMetric),
      })),
    };
  };
}
