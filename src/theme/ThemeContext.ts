import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Call at module scope. Returns a hook that gives the styles of the active theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
