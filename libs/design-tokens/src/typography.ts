/** Android falls back to Roboto if a custom font has a `fontWeight`, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.68,
  },
  title: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.56 },
  heading: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.24,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
