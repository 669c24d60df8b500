import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';
import { Screen, type ScreenProps } from './Screen';
import { useContentStyle } from './useContentStyle';

// Keeps a focused field and its error above the footer button.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xxl;

type ScrollScreenProps = ScreenProps & Pick<ScrollViewProps, 'refreshControl'>;

/** A screen that stacks its children in a scroll view and keeps the focused field in view. */
export function ScrollScreen({
  refreshControl,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View style={[contentStyle, styles.stack]}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  stack: { gap: spacing.md },
});
