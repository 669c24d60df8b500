import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + useSafeAreaInsets().bottom,
  };
}
