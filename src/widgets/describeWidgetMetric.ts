import {
  buildSparklineShape,
  SPARKLINE_LENGTH,
} from '../components/charts/sparklineShape';
import {
  describeReading,
  type Reading,
} from '../components/metric/describeReading';
import type { Formatter } from '../format/createFormatter';
import { getMetricUrl } from '../navigation/deepLinks';
import type { TrackedMetric } from '../store/tracker';
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  resolvePaletteColor,
} from '../theme/palette';
import type { WidgetDay, WidgetMetric } from './WidgetSnapshot';

export type MetricDescription = Omit<WidgetMetric, 'isDefault'>;

function describeDay(reading: Reading, formatter: Formatter): WidgetDay {
  const { summary, change } = reading;
  const { current, trend } = summary;
  const date = formatter.currentDate;
  return {
    date,
    // A tile's "So far today" and "+50 since Jan 2" are too wide for a widget.
    dayText: current ? formatter.formatDay(current.date) : reading.dayText,
    trend:
      trend && change
        ? {
            direction: trend.direction,
            sentiment: trend.sentiment,
            text: change.text,
          }
        : null,
    isValueFromOtherDay: current !== null && current.date !== date,
    accessibilityLabel: reading.spokenLabel,
  };
}

/** Describes one day for each of `dailyFormatters`, which starts with today's. */
export function describeWidgetMetric(
  trackedMetric: TrackedMetric,
  dailyFormatters: Formatter[],
): MetricDescription {
  const { metric, dashboard, dailyValues } = trackedMetric;
  const readings = dailyFormatters.map(formatter =>
    describeReading(trackedMetric, formatter),
  );
  const { summary, valueText, rangeStatus } = readings[0];
  const color = resolvePaletteColor(dashboard.color);
  return {
    id: metric.id,
    url: getMetricUrl(metric.id),
    name: metric.name,
    dashboardName: dashboard.name,
    lightColor: LIGHT_PALETTE[color],
    darkColor: DARK_PALETTE[color],
    valueText,
    unitText: summary.current ? metric.unit : '',
    rangeStatus,
    sparkline: {
      ...buildSparklineShape(dailyValues, metric.aggregation),
      barCapacity: SPARKLINE_LENGTH,
    },
    days: readings.map((reading, index) =>
      describeDay(reading, dailyFormatters[index]),
    ),
  };
}
