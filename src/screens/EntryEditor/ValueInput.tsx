import type { Metric } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { TextInput, toggleSign } from '../../components/form';
import { IconButton, Text } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import {
  fonts,
  LIMITED_FONT_SCALE,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import type { EntryForm } from './entryForm';

// A longer text is set smaller, so that it still fits a 320-point screen.
const FULL_SIZE_LENGTH = 6.5;

interface ValueInputProps {
  form: EntryForm;
  metric: Metric;
  onSubmit: () => void;
}

/** The large number with its sign toggle and unit. */
export function ValueInput({
  form: { control, setFocus },
  metric,
  onSubmit,
}: ValueInputProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'value' });
  const label = t('entry.value');
  const placeholder = formatNumber(0, metric.decimals);
  const visibleText = field.value || placeholder;
  const fontSize = Math.max(
    typography.body.fontSize,
    typography.display.fontSize *
      Math.min(1, FULL_SIZE_LENGTH / visibleText.length),
  );

  function changeSign(): void {
    field.onChange(toggleSign(field.value));
    setFocus('value');
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="plus-minus"
        label={t('common.changeSign', { label })}
        onPress={changeSign}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setFocus('value')}
        style={styles.number}
      >
        <View style={styles.inputBox}>
          {/* An invisible copy sizes the box, so that the unit follows the number. */}
          <Text
            aria-hidden
            variant="display"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.sizer, { fontSize }]}
          >
            {visibleText}
          </Text>
          <View style={styles.inputFrame}>
            <TextInput
              ref={field.ref}
              aria-label={label}
              autoFocus
              allowFontScaling={false}
              inputMode="decimal"
              placeholder={placeholder}
              placeholderTextColor={colors.neutral}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => onSubmit()}
              style={[styles.input, { fontSize }]}
            />
          </View>
        </View>
        <Text
          variant="heading"
          weight="medium"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.unit}
        >
          {metric.unit}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxxl,
  },
  number: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
  },
  inputBox: { maxWidth: '100%' },
  sizer: { opacity: 0, letterSpacing: 0, paddingVertical: 6 },
  // Wider than its box, so that a new digit has room before the box has grown.
  inputFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -spacing.xxxl,
  },
  input: { paddingVertical: 0, fontFamily: fonts.semiBold },
  unit: { flexShrink: 1 },
});
