import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Text } from '../../components/ui';
import { createStylesHook, radii, spacing } from '../../theme';

/** A single line wraps. Several lines scroll sideways, which keeps their indentation. */
export function CodeBlock({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const code = (
    <Text selectable variant="caption" style={styles.text}>
      {text}
    </Text>
  );
  return (
    <View style={styles.block}>
      {text.includes('\n') ? <ScrollView horizontal>{code}</ScrollView> : code}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: {
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  text: {
    padding: spacing.md,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 18,
  },
}));
