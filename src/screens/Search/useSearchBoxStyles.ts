import { createStylesHook, radii, spacing } from '../../theme';

/** The capsule that the search field shares with the button that opens it. */
export const useSearchBoxStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
}));
