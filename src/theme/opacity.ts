/** The opacity of a color that is the background of text or an icon in the same color. */
export const TINT_OPACITY = 0.13;

/** `hexColor` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
