import type { TextStyle } from 'react-native';

/** PostScript names. Each weight is its own family, so no style sets `fontWeight`. */
export const fontFamily = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semibold: 'Montserrat-SemiBold',
} as const;

export const typography = {
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: {
    fontFamily: fontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
  figure: {
    fontFamily: fontFamily.semibold,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    lineHeight: 22,
  },
  heading: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  hero: {
    fontFamily: fontFamily.bold,
    fontSize: 40,
    fontVariant: ['tabular-nums'],
    lineHeight: 48,
  },
  overline: {
    fontFamily: fontFamily.medium,
    fontSize: 12,
    letterSpacing: 0.4,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  section: { fontFamily: fontFamily.semibold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
