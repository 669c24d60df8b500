import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, spacing, useIsTablet } from '../../theme';
import { IconButton, Text } from '../ui';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** An `IconButton` before the close button. */
  action?: ReactNode;
  /** The primary button. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a route with `SHEET_OPTIONS`: at the bottom of a phone, centered on a tablet. */
export function Sheet({
  title,
  action,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const bottomInset = isTablet ? 0 : insets.bottom;

  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.scrim,
        isTablet && styles.centered,
        { paddingTop: insets.top },
      ]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={navigation.goBack}
        style={[
          styles.sheet,
          isTablet && styles.floating,
          { paddingBottom: bottomInset + spacing.md },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {action}
          <IconButton
            icon="xmark"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: { width: 460, borderRadius: radii.sheet },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md },
}));
