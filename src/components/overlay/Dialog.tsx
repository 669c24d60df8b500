import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../ui';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centered modal card that is open while it is mounted. */
export function Dialog({
  title,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);

  const dialog = (
    <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        style={styles.card}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </View>
  );

  // iOS cannot dismiss a `Modal` and the sheet below it in the same update.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xl },
}));
