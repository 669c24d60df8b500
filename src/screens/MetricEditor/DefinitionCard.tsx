import { aggregationSchema, MAX_DECIMALS } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Field,
  FieldRow,
  StepperField,
  TextField,
} from '../../components/form';
import { Card, SegmentedControl } from '../../components/ui';
import { UnitChangeBanner } from './UnitChangeBanner';
import { UnitField } from './UnitField';
import type { MetricEditor } from './useMetricEditor';

export function DefinitionCard({
  editor,
}: {
  editor: MetricEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { form, values, updateValues } = editor;
  const aggregationLabel = t('metricEditor.aggregation.label');
  return (
    <Card>
      <TextField
        control={form.control}
        name="name"
        label={t('metricEditor.name')}
        placeholder={t('metricEditor.namePlaceholder')}
        autoFocus={form.formState.defaultValues?.name === ''}
      />
      <FieldRow>
        <UnitField editor={editor} />
        <StepperField
          label={t('metricEditor.decimals')}
          value={values.decimals}
          min={0}
          max={MAX_DECIMALS}
          onChange={decimals => updateValues({ decimals })}
        />
      </FieldRow>
      {!editor.isNewLink && <UnitChangeBanner editor={editor} />}
      <Field
        label={aggregationLabel}
        hint={t(`metricEditor.aggregation.examples.${values.aggregation}`)}
      >
        <SegmentedControl
          label={aggregationLabel}
          segments={aggregationSchema.options.map(value => ({
            value,
            label: t(`metricEditor.aggregation.${value}`),
          }))}
          value={values.aggregation}
          onChange={aggregation => updateValues({ aggregation })}
        />
      </Field>
    </Card>
  );
}
