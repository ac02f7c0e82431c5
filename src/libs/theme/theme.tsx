import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Palette } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

/** Nest one to fix the scheme of a subtree, such as controls on an image. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per scheme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
