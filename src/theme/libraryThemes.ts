import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './typography';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
export const materialTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentSurface,
    onPrimaryContainer: colors.accentText,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.inset,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
  fonts: {
    regular: { ...DarkTheme.fonts.regular, fontFamily: fontFamilies.regular },
    medium: { ...DarkTheme.fonts.regular, fontFamily: fontFamilies.medium },
    bold: { ...DarkTheme.fonts.regular, fontFamily: fontFamilies.semiBold },
    heavy: { ...DarkTheme.fonts.regular, fontFamily: fontFamilies.semiBold },
  },
};
