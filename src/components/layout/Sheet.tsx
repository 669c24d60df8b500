import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useIsTablet,
} from '../../theme';
import { IconButton, Text } from '../ui';
import { useSheetMotion } from './useSheetMotion';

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

  const { offsetY, dragGesture } = useSheetMotion(navigation.goBack);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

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
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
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
        </GestureDetector>
        {!isTablet && <View style={styles.grabber} />}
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
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: { width: 460, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  grabber: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md },
}));
