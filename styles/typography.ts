import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores fontWeight for a custom font. */
export const FONTS = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  mono: 'SpaceMono_400Regular',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 46 },
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  smallCaption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
