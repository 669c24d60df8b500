import { getImportStartDate, type LocalDate } from '@rangeline/core';
import { useMemo, useState } from 'react';
import { useZodForm } from '../../components/form';
import { useSource, type Source } from '../../sources';
import { useFormatter, useLocaleSettings } from '../../store/hooks';
import { METRIC_DEFAULTS, type TrackedMetric } from '../../store/tracker';
import { applySource, hasValidLink } from './applySource';
import {
  convertToFormValues,
  createMetricFormSchema,
  type MetricForm,
  type MetricFormValues,
} from './metricForm';

export interface MetricEditorOptions {
  /** Undefined for a new metric. */
  trackedMetric: TrackedMetric | undefined;
  /** The dashboard of a new metric. */
  dashboardId: string;
  /** The source that the user chose to track. */
  initialSource: Source | undefined;
}

/** The state that the editor's cards share. */
export interface MetricEditor {
  trackedMetric: TrackedMetric | undefined;
  form: MetricForm;
  values: MetricFormValues;
  /** The metric as it was when the editor opened, without `initialSource`. */
  initialValues: MetricFormValues;
  source: Source | undefined;
  /** Whether saving links the metric to `source`. */
  isNewLink: boolean;
  importStartDate: LocalDate | null;
  updateValues(changes: Partial<MetricFormValues>): void;
  selectSource(source: Source): void;
}

export function useMetricEditor({
  trackedMetric,
  dashboardId,
  initialSource,
}: MetricEditorOptions): MetricEditor {
  const formatter = useFormatter();
  const { usesMetricSystem } = useLocaleSettings();
  const storedMetric = trackedMetric?.metric;
  const linkContext = { storedMetric, usesMetricSystem };

  const [initialValues] = useState(() =>
    convertToFormValues(
      storedMetric ?? { ...METRIC_DEFAULTS, name: '', dashboardId },
      formatter,
    ),
  );
  const form = useZodForm(
    useMemo(() => createMetricFormSchema(formatter), [formatter]),
    initialSource
      ? applySource(initialValues, initialSource, linkContext)
      : initialValues,
  );
  const values = form.watch();
  const source = useSource(values.sourceRef);
  const isNewLink =
    source !== undefined && !hasValidLink(initialValues, source);

  function getStartDate(): LocalDate | null {
    if (isNewLink) {
      const history = trackedMetric?.dailyValues ?? [];
      return getImportStartDate(
        values.aggregation,
        history,
        formatter.currentDate,
      );
    }
    return values.sourceRef && storedMetric
      ? storedMetric.importStartDate
      : null;
  }

  function updateValues(changes: Partial<MetricFormValues>): void {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field as keyof MetricFormValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  return {
    trackedMetric,
    form,
    values,
    initialValues,
    source,
    isNewLink,
    importStartDate: getStartDate(),
    updateValues,
    selectSource: selectedSource =>
      updateValues(
        applySource(values, selectedSource, {
          ...linkContext,
          previousSource: source,
        }),
      ),
  };
}
