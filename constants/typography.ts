export const FONTS = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  heavy: 'Pretendard-ExtraBold',
} as const;

interface TextFigures {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.heavy, fontSize: 17, lineHeight: 23 },
  heading: { fontFamily: FONTS.heavy, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 22 },
  control: { fontFamily: FONTS.heavy, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: FONTS.heavy, fontSize: 11, lineHeight: 15 },
  kicker: { fontFamily: FONTS.heavy, fontSize: 11, lineHeight: 16, letterSpacing: 0.6 },
} satisfies Record<string, TextFigures>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SIZES = ['small', 'standard', 'large'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];
export const TEXT_SCALES: Record<TextSize, number> = { small: 0.9, standard: 1, large: 1.12 };

export const SMALLEST_FONT_SIZE = 11;

/** How far the phone's own text-size setting may enlarge text. */
export const MAX_SYSTEM_TEXT_SCALE = 1.3;
