import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITED_FONT_SCALE } from '../../theme';
import { IconButton, Text } from '../ui';
import { TextField, type TextFieldProps } from './TextField';
import { toggleSign } from './toggleSign';
import { useControlStyles } from './useControlStyles';

const PADDING_AND_TOGGLE_WIDTH = 72;
const CHARACTER_WIDTH = 9;
const MIN_CHARACTER_COUNT = 7;

/** The width at which a `NumberField` shows all of `text` and `unit`. */
export function estimateNumberFieldWidth(text: string, unit: string): number {
  const characterCount = Math.max(
    text.length + unit.length,
    MIN_CHARACTER_COUNT,
  );
  return PADDING_AND_TOGGLE_WIDTH + characterCount * CHARACTER_WIDTH;
}

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps<Values, Output> {
  unit: string;
}

/** Holds the typed text; `createNumberTextSchema` converts it to a number. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const { control, name, label } = fieldProps;
  const { field } = useController({ control, name });
  return (
    <TextField
      inputMode="decimal"
      {...fieldProps}
      accessory={
        <>
          <Text
            variant="label"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </Text>
          <View style={controlStyles.trailingButtons}>
            <IconButton
              variant="plain"
              icon="plus-minus"
              label={t('common.changeSign', { label })}
              onPress={() => field.onChange(toggleSign(field.value))}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '30%' },
});
