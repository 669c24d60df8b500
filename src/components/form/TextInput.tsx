import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import {
  createStylesHook,
  getMaxFontScale,
  spacing,
  typography,
  useTheme,
} from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A text input in the theme's font and colors, without a box or a label. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // No `lineHeight`: iOS then draws a single line below the center.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
}));
