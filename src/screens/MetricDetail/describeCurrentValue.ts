import { getLocalDateTime, type Trend } from '@rangeline/core';
import {
  describeReading,
  type Reading,
} from '../../components/metric/describeReading';
import type { Formatter } from '../../format/createFormatter';
import type { TrackedMetric } from '../../store/tracker';

const PERCENT_SIGNS: Record<Trend['direction'], string> = {
  up: '+',
  down: '\u2212',
  flat: '',
};

/** A tile's reading with the detail's longer texts: the time of day and the signed trend. */
export function describeCurrentValue(
  trackedMetric: TrackedMetric,
  formatter: Formatter,
): Reading {
  const reading = describeReading(trackedMetric, formatter);
  const { trend } = reading.summary;
  let { dayText, change } = reading;

  const [latestDay] = trackedMetric.recordedDays;
  if (latestDay && trackedMetric.metric.aggregation === 'last') {
    dayText = formatter.formatDayAndTime(
      getLocalDateTime(latestDay.entries[0]),
    );
  }
  if (trend && change) {
    const sign =
      trend.changePercent === null ? '' : PERCENT_SIGNS[trend.direction];
    const text = formatter.t('metricDetail.versusLastWeek', {
      change: sign + change.text,
    });
    change = { ...change, text };
  }
  return { ...reading, dayText, change };
}
