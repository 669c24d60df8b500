import {
  dashboardSchema,
  isValidRange,
  metricSchema,
  type Metric,
} from '@rangeline/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createOptionalNumberTextSchema } from '../../components/form/numberTextSchema';
import type { Formatter } from '../../format/createFormatter';

/** The `dashboardId` that makes saving create a dashboard named `dashboardName`. */
export const NEW_DASHBOARD_ID = 'new';

const EDITABLE_FIELDS = [
  'name',
  'unit',
  'decimals',
  'aggregation',
  'rangeMin',
  'rangeMax',
  'higherIsBetter',
  'dashboardId',
  'source',
  'sourceRef',
] as const;

export type EditableMetric = Pick<Metric, (typeof EDITABLE_FIELDS)[number]>;

export interface MetricFormOutput extends EditableMetric {
  dashboardName: string;
}

export interface MetricFormValues extends Omit<
  MetricFormOutput,
  'rangeMin' | 'rangeMax'
> {
  rangeMin: string;
  rangeMax: string;
}

export type MetricForm = UseFormReturn<
  MetricFormValues,
  unknown,
  MetricFormOutput
>;

export function createMetricFormSchema(
  formatter: Formatter,
): z.ZodType<MetricFormOutput, MetricFormValues> {
  const { t } = formatter;
  const { shape } = metricSchema;
  return z
    .object({
      name: shape.name,
      unit: shape.unit,
      decimals: shape.decimals,
      aggregation: shape.aggregation,
      rangeMin: createOptionalNumberTextSchema(formatter),
      rangeMax: createOptionalNumberTextSchema(formatter),
      higherIsBetter: shape.higherIsBetter,
      dashboardId: z.string(),
      dashboardName: z.string(),
      source: shape.source,
      sourceRef: z.string().nullable(),
    })
    .refine(isValidRange, {
      path: ['rangeMin'],
      error: t('metricEditor.rangeInvalid'),
    })
    .refine(({ source, sourceRef }) => source === 'manual' || sourceRef, {
      path: ['sourceRef'],
      error: t('metricEditor.source.required'),
    })
    .refine(
      ({ dashboardId, dashboardName }) =>
        dashboardId !== NEW_DASHBOARD_ID ||
        dashboardSchema.shape.name.safeParse(dashboardName).success,
      { path: ['dashboardName'], error: t('validation.required') },
    );
}

export function convertToFormValues(
  metric: EditableMetric,
  { formatInputText }: Formatter,
): MetricFormValues {
  const { rangeMin, rangeMax } = metric;
  return {
    ...metric,
    rangeMin: rangeMin === null ? '' : formatInputText(rangeMin),
    rangeMax: rangeMax === null ? '' : formatInputText(rangeMax),
    dashboardName: '',
  };
}

/** Leaves out untouched fields, which keep their precision and any change synced meanwhile. */
export function pickChangedFields(
  output: MetricFormOutput,
  values: MetricFormValues,
  initialValues: MetricFormValues,
): Partial<EditableMetric> {
  const changedFields = EDITABLE_FIELDS.filter(
    field => values[field] !== initialValues[field],
  );
  return Object.fromEntries(changedFields.map(field => [field, output[field]]));
}
