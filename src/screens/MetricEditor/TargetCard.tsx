import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FieldRow, NumberField } from '../../components/form';
import { Card, SegmentedControl } from '../../components/ui';
import type { MetricFormValues } from './metricForm';
import type { MetricEditor } from './useMetricEditor';

const BOUNDS = ['rangeMin', 'rangeMax'] as const;

const DIRECTIONS = [
  { value: 'higher', icon: 'arrow-up' },
  { value: 'lower', icon: 'arrow-down' },
] as const;

const CHARACTER_WIDTH = 9;
// The padding and the sign toggle.
const EMPTY_FIELD_WIDTH = 64;
const MIN_CHARACTER_COUNT = 7;

/** Long limits get a line each, so that no digit is hidden. */
function estimateFieldWidth({
  rangeMin,
  rangeMax,
  unit,
}: MetricFormValues): number {
  const characterCount =
    Math.max(rangeMin.length, rangeMax.length) + unit.length;
  return (
    EMPTY_FIELD_WIDTH +
    Math.max(characterCount, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH
  );
}

export function TargetCard({
  editor: { form, values, updateValues },
}: {
  editor: MetricEditor;
}): ReactElement {
  const { t } = useTranslation();
  const directionLabel = t('metricEditor.direction.label');

  // The error of a reversed range is on `rangeMin`, but either bound can fix it.
  useEffect(() => {
    if (form.getFieldState('rangeMin').invalid) {
      form.trigger('rangeMin');
    }
  }, [form, values.rangeMax]);

  return (
    <Card>
      <FieldRow minFieldWidth={estimateFieldWidth(values)}>
        {BOUNDS.map(name => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`metricEditor.${name}`)}
            placeholder={t('metricEditor.noLimit')}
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
