import { StyleSheet } from 'react-native';

// Weight comes from the family name alone: with `fontWeight`, Android uses the system font.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = StyleSheet.create({
  figure: { fontFamily: fonts.bold, fontSize: 34 },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
});

export type TextVariant = keyof typeof textStyles;
