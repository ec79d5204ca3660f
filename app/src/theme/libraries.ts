import { DefaultTheme, type Theme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './values';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: Platform.OS === 'android' ? 'sans-serif' : 'System', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.accentWash,
    onPrimaryContainer: colors.accentText,
    secondary: colors.accentText,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.muted,
    outline: colors.muted,
    outlineVariant: colors.hairline,
    error: tones.bad.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.glow,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accentText, background: colors.page, text: colors.text },
};
