import { getCompatibleUnits } from '@rangeline/core';
import { getLinkUnit } from '../../sources/linkUnit';
import { isLinkedTo, type Source } from '../../sources/Source';
import type { EditableMetric, MetricFormValues } from './metricForm';

interface LinkContext {
  /** Undefined for a new metric. */
  storedMetric: EditableMetric | undefined;
  /** The source that the form had before. */
  previousSource?: Source;
  usesMetricSystem: boolean;
}

/** False also for a link whose unit `source` does not convert to, which needs a new unit. */
export function hasValidLink(
  metric: Pick<EditableMetric, 'source' | 'sourceRef' | 'unit'>,
  source: Source,
): boolean {
  return (
    isLinkedTo(metric, source) &&
    getCompatibleUnits(source.unit).includes(metric.unit)
  );
}

/** Returns `values` linked to `source`. A new metric also takes the source's settings. */
export function applySource(
  values: MetricFormValues,
  source: Source,
  { storedMetric, previousSource, usesMetricSystem }: LinkContext,
): MetricFormValues {
  const isStoredLink = storedMetric && hasValidLink(storedMetric, source);
  const linkedValues = {
    ...values,
    source: source.kind,
    sourceRef: source.sourceRef,
    unit: isStoredLink
      ? storedMetric.unit
      : getLinkUnit(
          source.unit,
          (storedMetric ?? values).unit,
          usesMetricSystem,
        ),
  };
  if (storedMetric) {
    return linkedValues;
  }

  const hasTypedName =
    values.name.trim() !== '' && values.name !== previousSource?.name;
  return {
    ...linkedValues,
    name: hasTypedName ? values.name : source.name,
    decimals: source.decimals,
    aggregation: source.aggregation,
    higherIsBetter: source.higherIsBetter ?? values.higherIsBetter,
    dashboardName: values.dashboardName || source.originName,
  };
}
