import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, darkSwatches, lightColors, lightSwatches, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  swatches: typeof lightSwatches;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, swatches: lightSwatches },
  dark: { scheme: 'dark', colors: darkColors, swatches: darkSwatches },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(lightColors)),
    dark: StyleSheet.create(build(darkColors)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
