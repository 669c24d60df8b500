import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperField } from '../../components/form';
import type { DashboardFieldProps } from './useDashboardForm';

export function PositionField({
  control,
  positionCount,
}: DashboardFieldProps & { positionCount: number }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'position' });
  return (
    <StepperField
      label={t('dashboards.editor.position')}
      value={field.value}
      valueText={t('dashboards.editor.positionValue', {
        position: String(field.value),
        total: String(positionCount),
      })}
      min={1}
      max={positionCount}
      onChange={field.onChange}
    />
  );
}
