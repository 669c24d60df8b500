import { DARK_THEME, LIGHT_THEME, PALETTE_COLORS, TINT_OPACITY } from '..';

const SURFACES = ['background', 'surface', 'surfaceInset'];
const TONES = ['success', 'warning', 'danger', 'textMuted'];

function combinePairs(leftItems, rightItems) {
  return leftItems.flatMap(left => rightItems.map(right => [left, right]));
}

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
}

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `tintOpacity` lays `foreground` over `background` before they are compared. */
function calculateContrast(foreground, background, tintOpacity = 0) {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background).map(
    (channel, index) =>
      channel + (foregroundChannels[index] - channel) * tintOpacity,
  );
  const luminances = [foregroundChannels, backgroundChannels].map(
    calculateLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('the $scheme theme', ({ colors }) => {
  it.each(combinePairs(['text', 'accent', ...TONES], SURFACES))(
    'has a contrast of 4.5 for %s on %s',
    (text, surface) => {
      expect(
        calculateContrast(colors[text], colors[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(combinePairs(TONES, SURFACES))(
    'has a contrast of 4.5 in a %s badge on %s',
    (tone, surface) => {
      expect(
        calculateContrast(colors[tone], colors[surface], TINT_OPACITY),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['accent', 'danger'])(
    'has a contrast of 4.5 on a button filled with %s',
    fill => {
      expect(
        calculateContrast(colors.onAccent, colors[fill]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([...PALETTE_COLORS, 'neutral'])(
    'has a contrast of 3 for %s graphics on a card',
    color => {
      expect(
        calculateContrast(colors[color], colors.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
