import { EMOTION_COLORS, FAMILY_COLORS } from '../accents';
import { DARK_PALETTE, LIGHT_PALETTE } from '../palette';
import { getAccentForeground, getTintStyle } from '../tint';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACE_TOKENS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'errorContainer',
];
const TEXT_TOKENS = ['onSurface', 'onSurfaceVariant', 'primary', 'error'];

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(
    (color) => calculateLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  const tokenPairs = [
    ...TEXT_TOKENS.flatMap((text) =>
      SURFACE_TOKENS.map((surface) => [text, surface]),
    ),
    ['onPrimary', 'primary'],
  ];
  const accents = Object.entries({
    ...EMOTION_COLORS,
    ...FAMILY_COLORS,
    primary: palette.primary,
    error: palette.error,
    outline: LIGHT_PALETTE.outline,
  });

  it.each(tokenPairs)('%s on %s has text contrast', (text, surface) => {
    expect(
      calculateContrast(palette[text], palette[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'])(
    'outline on %s has graphic contrast',
    (surface) => {
      expect(
        calculateContrast(palette.outline, palette[surface]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  it.each(accents)(
    'text on both %s tints has text contrast',
    (_accent, color) => {
      const contrasts = ['card', 'header'].flatMap((strength) =>
        ['onSurface', 'onSurfaceVariant', 'primary'].map((text) =>
          calculateContrast(
            palette[text],
            getTintStyle(palette, color, strength).backgroundColor,
          ),
        ),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(accents)(
    'the icon on a %s tile has graphic contrast',
    (_accent, color) => {
      const { backgroundColor } = getTintStyle(palette, color, 'header');
      expect(
        calculateContrast(getAccentForeground(palette, color), backgroundColor),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

it.each(Object.entries(EMOTION_COLORS))(
  'the label of a selected %s sector has text contrast',
  (_emotion, color) => {
    expect(
      calculateContrast(LIGHT_PALETTE.onSurface, color),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
