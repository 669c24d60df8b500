import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useControlStyles } from './useControlStyles';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends TextInputProps, Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  icon?: IconName;
  /** A unit, counter or button at the end of the box. */
  accessory?: ReactNode;
}

/** A labelled text input for the react-hook-form field `name`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  hint,
  icon,
  accessory,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useControlStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={fieldState.error?.message}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={15} color="textMuted" />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}
