import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
} as const;

export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [ICON_FONT_FAMILY]: require('../../assets/fonts/MaterialDesignIcons.ttf'),
};

export const typography = {
  numeral: { fontFamily: fontFamilies.medium, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.medium, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.medium, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
