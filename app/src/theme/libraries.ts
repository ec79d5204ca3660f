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
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};

/** The calendar fades its month's name and writes its days small, so it gets darker, larger text. */
export const calendarTheme: MD3Theme = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: colors.text },
  fonts: { ...paperTheme.fonts, bodySmall: { ...paperTheme.fonts.bodySmall, fontSize: 15, lineHeight: 20 } },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accentText, background: colors.page, text: colors.text },
};
