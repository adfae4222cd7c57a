import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { ThemePreference } from '../song/settings';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function usePreferredTheme(preference: ThemePreference): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[preference === 'system' ? systemScheme : preference];
}

/** Builds one style sheet a theme and returns the hook that selects the current one. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)) as Styles,
    dark: StyleSheet.create(buildStyles(COLORS.dark)) as Styles,
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
