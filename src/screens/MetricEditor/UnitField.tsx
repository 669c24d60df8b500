import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { Icon } from '../../components/ui';
import type { MetricEditor } from './useMetricEditor';

export function UnitField({ editor }: { editor: MetricEditor }): ReactElement {
  const { t } = useTranslation();
  const isLinked = editor.values.sourceRef !== null;
  return (
    <TextField
      control={editor.form.control}
      name="unit"
      label={t('metricEditor.unit')}
      placeholder={isLinked ? undefined : t('metricEditor.optional')}
      autoCapitalize="none"
      autoCorrect={false}
      editable={!isLinked}
      accessory={isLinked && <Icon name="lock" size={12} color="neutral" />}
    />
  );
}
