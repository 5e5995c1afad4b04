// Each weight is a family of its own: a `fontWeight` makes Android fall back to Roboto.
export const FONTS = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 64, lineHeight: 76 },
  figure: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  smallLabel: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Large variants grow less, as in the platforms' own type scales. */
export const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  figure: 1.4,
  title: 1.5,
  heading: 1.8,
};
