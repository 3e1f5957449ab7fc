import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives `getStyles(colors)` for the current theme, built once per theme. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(getStyles(darkTheme.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
