import { metricSchema, type Metric } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form';
import { Card, SegmentedControl } from '../../components/ui';
import { LinkSettings } from './LinkSettings';
import { SourcePicker } from './SourcePicker';
import type { MetricEditor } from './useMetricEditor';

export function SourceCard({ editor }: { editor: MetricEditor }): ReactElement {
  const { t } = useTranslation();
  const { form, values, initialValues, updateValues } = editor;
  const label = t('metricEditor.source.label');
  const isUnlinking =
    values.source === 'manual' && initialValues.source !== 'manual';

  function selectKind(source: Metric['source']): void {
    if (source === values.source) {
      return;
    }
    const sourceRef =
      source === initialValues.source ? initialValues.sourceRef : null;
    // The stored link has a fixed unit, and an abandoned link must not leave its unit behind.
    const shouldResetUnit = sourceRef !== null || editor.isNewLink;
    const { unit } = shouldResetUnit ? initialValues : values;
    updateValues({ source, sourceRef, unit });
  }

  return (
    <Card tint={editor.isNewLink ? editor.source?.color : undefined}>
      <Field
        label={label}
        hint={isUnlinking ? t('metricEditor.source.unlinked') : undefined}
        error={form.formState.errors.sourceRef?.message}
      >
        <SegmentedControl
          label={label}
          segments={metricSchema.shape.source.options.map(value => ({
            value,
            label: t(`metricEditor.source.kinds.${value}`),
          }))}
          value={values.source}
          onChange={selectKind}
        />
        {values.source !== 'manual' && (
          <SourcePicker
            key={values.source}
            kind={values.source}
            editor={editor}
          />
        )}
      </Field>
      {editor.source && <LinkSettings source={editor.source} editor={editor} />}
    </Card>
  );
}
