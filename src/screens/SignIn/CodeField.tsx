import { SIGN_IN_CODE_LENGTH } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, TextInput, useControlStyles } from '../../components/form';
import { Text } from '../../components/ui';
import { extractCode } from './extractCode';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input over a box for each digit, so that paste and autofill work. */
export function CodeField({
  code,
  error,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.code.label');

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                controlStyles.box,
                styles.box,
                isFocused && index === code.length && controlStyles.focused,
                error !== undefined && controlStyles.invalid,
              ]}
            >
              <Text variant="tileValue">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          // No `maxLength`, which would cut a pasted "123 456" short.
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { color: 'transparent', opacity: 0.02 },
});
