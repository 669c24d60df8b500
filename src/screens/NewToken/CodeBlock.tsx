import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../../components/ui';
import { createStylesHook, radii, spacing } from '../../theme';

export function CodeBlock({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text selectable variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: {
    padding: spacing.md,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
  },
  text: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 18,
  },
}));
