import type { LocalDate, Metric } from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { ChartModel, ChartPoint } from './chartModel';
import type { Granularity } from './timeBuckets';

interface ChartDescription {
  /** The period's dates or, where the points are averages, `Weekly averages`. */
  caption: string;
  /** `Target 70–75 kg` */
  rangeLabel: string | null;
  spokenSummary: string;
}

export function describeChart(
  { startDate, endDate, timeAxis, statistics }: ChartModel,
  metric: Metric,
  { t, formatNearDate, formatRange, formatValue }: Formatter,
): ChartDescription {
  const { granularity } = timeAxis;
  const dates = {
    start: formatNearDate(startDate),
    end: formatNearDate(endDate),
  };
  const averagesKey =
    metric.aggregation === 'sum' ? 'dailyAverages' : 'averages';
  const averagesText =
    granularity === 'day' || statistics === null
      ? null
      : t(`metricDetail.chart.${averagesKey}.${granularity}`);
  // The wording for one bound is long, so it leaves the unit out to fit beside the caption.
  const hasBothBounds = metric.rangeMin !== null && metric.rangeMax !== null;
  const range = formatRange({
    ...metric,
    unit: hasBothBounds ? metric.unit : '',
  });
  const rangeLabel = range && t('metricDetail.chart.target', { range });
  const statisticsText = statistics
    ? t('metricDetail.chart.spokenStatistics', {
        lowest: formatValue(statistics.lowest, metric),
        average: formatValue(statistics.average, metric),
        highest: formatValue(statistics.highest, metric),
      })
    : t('metricDetail.chart.emptyTitle');
  const spokenParts = [
    t('metricDetail.chart.spokenDates', dates),
    averagesText,
    statisticsText,
    rangeLabel,
  ];
  return {
    caption: averagesText ?? t('metricDetail.chart.dates', dates),
    rangeLabel,
    spokenSummary: spokenParts.filter(Boolean).join('. '),
  };
}

function describeBucket(
  date: LocalDate,
  granularity: Granularity,
  { t, formatDate, formatDay, formatNearDate }: Formatter,
): string {
  switch (granularity) {
    case 'day':
      return formatDay(date);
    case 'week':
      return t('metricDetail.chart.weekOf', { date: formatNearDate(date) });
    case 'month':
      return formatDate(date, 'shortMonthAndYear');
    case 'year':
      return formatDate(date, 'year');
  }
}

/** `75.2 kg · Dec 30` */
export function describePoint(
  { date, value }: ChartPoint,
  granularity: Granularity,
  metric: Metric,
  formatter: Formatter,
): string {
  const valueText = formatter.formatValue(value, metric);
  return `${valueText} · ${describeBucket(date, granularity, formatter)}`;
}
