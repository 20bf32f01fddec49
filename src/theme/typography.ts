// One family per face: with fontWeight or fontStyle, Android uses the system font.
export const FONT_FAMILIES = {
  serif: 'Fraunces-SemiBold',
  serifItalic: 'Fraunces-Italic',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
} as const;

const SERIF_TRACKING_EM = -0.018;

interface TypeStyle {
  letterSpacing: number;
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTypeStyle(
  face: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  const letterSpacing = face === 'serif' ? fontSize * SERIF_TRACKING_EM : 0;
  return {
    fontFamily: FONT_FAMILIES[face],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const TYPOGRAPHY = {
  screenTitle: createTypeStyle('serif', 30, 36),
  cardTitle: createTypeStyle('serif', 23, 28),
  sectionTitle: createTypeStyle('serif', 18, 24),
  quoteLarge: createTypeStyle('serifItalic', 20, 28),
  quoteMedium: createTypeStyle('serifItalic', 18, 25),
  quoteSmall: createTypeStyle('serifItalic', 16, 23),
  rowTitle: createTypeStyle('semiBold', 15, 22),
  rowLabel: createTypeStyle('medium', 15, 22),
  body: createTypeStyle('regular', 15, 22),
  button: createTypeStyle('semiBold', 14, 20),
  chip: createTypeStyle('medium', 14, 20),
  caption: createTypeStyle('regular', 13, 18),
  label: createTypeStyle('medium', 12, 16),
  labelStrong: createTypeStyle('semiBold', 12, 16),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_LARGE_TITLE_LENGTH = 48;

/** Returns the variant for a title that the user wrote, which is smaller when title is long. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'screenTitle';
}
