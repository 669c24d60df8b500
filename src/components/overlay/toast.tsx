import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { usePaneWidths } from '../../navigation/usePaneWidths';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Button, Icon, Text } from '../ui';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;
// Clears a screen's footer button.
const FOOTER_CLEARANCE = sizes.control + spacing.xxxl;

const TONE_ICONS = {
  success: 'circle-check',
  danger: 'circle-exclamation',
  textMuted: 'circle-info',
} as const;

interface ToastContent {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
}

/** Errors appear at the top, where the keyboard cannot cover them. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    position: content.tone === 'danger' ? 'top' : 'bottom',
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    props: content,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({
  message,
  tone = 'success',
  action,
}: ToastContent): ReactElement {
  const styles = useStyles();
  const { sidebarWidth, detailWidth } = usePaneWidths();
  // The host centers the toast in the window; `left` centers it in the detail pane.
  const frame = { left: sidebarWidth / 2, width: detailWidth - 2 * spacing.lg };

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, frame, !action && styles.nonInteractive]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" role="alert" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button variant="link" label={action.label} onPress={runAction} />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would find it.
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const host = (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
  // iOS presents sheets above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {host}
    </FullWindowOverlay>
  ) : (
    host
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 440,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    // A shadow is invisible in the dark scheme, so a lighter fill marks the elevation.
    backgroundColor: scheme === 'dark' ? colors.border : colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: `0 6px 28px -6px ${colors.scrim}`,
  },
  // Touches reach the controls that the toast covers.
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
}));
