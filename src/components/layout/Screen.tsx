import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing } from '../../theme';

export interface ScreenProps {
  header?: ReactNode;
  /** The primary button. It stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen whose content scrolls by itself, such as a `FlatList`. */
export function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { alignItems: 'center', backgroundColor: colors.background },
  footerContent: {
    gap: spacing.xs,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
