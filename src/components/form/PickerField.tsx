import type { ReactElement } from 'react';
import type { ColorName } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';
import { Field, type FieldProps } from './Field';
import { useControlStyles } from './useControlStyles';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  iconColor?: ColorName;
  onPress: () => void;
}

/** Shows a chosen value and opens its picker. */
export function PickerField({
  valueText,
  icon,
  iconColor = 'textMuted',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useControlStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={15} color={iconColor} />}
        <Text style={styles.value}>{valueText}</Text>
        <Icon name="chevron-right" size={12} color="neutral" />
      </Touchable>
    </Field>
  );
}
