import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  estimateNumberFieldWidth,
  Field,
  FieldRow,
  NumberField,
} from '../../components/form';
import { Card, SegmentedControl } from '../../components/ui';
import type { MetricEditor } from './useMetricEditor';

const BOUNDS = ['rangeMin', 'rangeMax'] as const;

const DIRECTIONS = [
  { value: 'higher', icon: 'arrow-up' },
  { value: 'lower', icon: 'arrow-down' },
] as const;

export function TargetCard({
  editor: { form, values, updateValues },
}: {
  editor: MetricEditor;
}): ReactElement {
  const { t } = useTranslation();
  const directionLabel = t('metricEditor.direction.label');
  const placeholder = t('metricEditor.noLimit');
  // Long limits get a line each, so that no digit is hidden.
  const minFieldWidth = Math.max(
    ...BOUNDS.map(name =>
      estimateNumberFieldWidth(values[name] || placeholder, values.unit),
    ),
  );

  // The error of a reversed range is on `rangeMin`, but either bound can fix it.
  useEffect(() => {
    if (form.getFieldState('rangeMin').invalid) {
      form.trigger('rangeMin');
    }
  }, [form, values.rangeMax]);

  return (
    <Card>
      <FieldRow minFieldWidth={minFieldWidth}>
        {BOUNDS.map(name => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`metricEditor.${name}`)}
            placeholder={placeholder}
            unit={values.unit}
          />
        ))}
      </FieldRow>
      <Field label={directionLabel}>
        <SegmentedControl
          label={directionLabel}
          segments={DIRECTIONS.map(direction => ({
            ...direction,
            label: t(`metricEditor.direction.${direction.value}`),
          }))}
          value={values.higherIsBetter ? 'higher' : 'lower'}
          onChange={direction =>
            updateValues({ higherIsBetter: direction === 'higher' })
          }
        />
      </Field>
    </Card>
  );
}
