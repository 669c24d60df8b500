import { createStylesHook, radii, sizes, spacing } from '../../theme';

/** The inset box that text fields, pickers and steppers share. */
export const useControlStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceInset,
    borderColor: colors.surfaceInset,
    borderRadius: radii.inset,
    borderWidth: 1.5,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: spacing.md },
  /** Icon buttons bring their own padding, so they reach the edge of the box. */
  trailingButtons: {
    flexDirection: 'row',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
}));
