import { useEffect, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  estimateNumberFieldWidth,
  FieldRow,
  NumberField,
} from '../../components/form';
import { Card } from '../../components/ui';
import type { MilestoneForm } from './milestoneForm';

interface MilestoneDateFieldProps {
  control: MilestoneForm['control'];
  name: 'startDate' | 'targetDate';
}

function MilestoneDateField({
  control,
  name,
}: MilestoneDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      label={t(`milestone.editor.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface MilestoneFieldsProps {
  form: MilestoneForm;
  unit: string;
  isNew: boolean;
}

export function MilestoneFields({
  form: { control, trigger },
  unit,
  isNew,
}: MilestoneFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isSubmitted, defaultValues } = useFormState({ control });
  const [startValue, startDate] = useWatch({
    control,
    name: ['startValue', 'startDate'],
  });

  // The target's errors depend on the start, but the form revalidates only the changed field.
  useEffect(() => {
    if (isSubmitted) {
      trigger(['targetValue', 'targetDate']);
    }
  }, [isSubmitted, startValue, startDate, trigger]);

  // Sized by the initial value, so that the layout holds while the user types.
  const minFieldWidth = estimateNumberFieldWidth(
    defaultValues?.startValue ?? '',
    unit,
  );

  return (
    <Card>
      <FieldRow minFieldWidth={minFieldWidth}>
        <NumberField
          control={control}
          name="targetValue"
          label={t('milestone.editor.targetValue')}
          unit={unit}
          autoFocus={isNew}
        />
        <MilestoneDateField control={control} name="targetDate" />
      </FieldRow>
      <FieldRow minFieldWidth={minFieldWidth}>
        <NumberField
          control={control}
          name="startValue"
          label={t('milestone.editor.startValue')}
          unit={unit}
        />
        <MilestoneDateField control={control} name="startDate" />
      </FieldRow>
    </Card>
  );
}
