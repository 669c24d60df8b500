import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../ui';
import { Field, type FieldProps } from './Field';
import { useControlStyles } from './useControlStyles';

interface StepperFieldProps extends FieldProps {
  value: number;
  /** Defaults to `value`. */
  valueText?: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperField({
  value,
  valueText = String(value),
  min,
  max,
  onChange,
  ...fieldProps
}: StepperFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useControlStyles();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={styles.box}>
        <Text aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
        <View style={styles.trailingButtons}>
          <IconButton
            variant="plain"
            icon="minus"
            label={t('common.decrease', { label })}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            variant="plain"
            icon="plus"
            label={t('common.increase', { label })}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </View>
    </Field>
  );
}
