import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook that gives the StyleSheet for the current theme. */
export const makeStyles = describe => {
  const light = StyleSheet.create(describe(THEMES.light));
  const dark = StyleSheet.create(describe(THEMES.dark));
  const useStyles = () => (useTheme().dark ? dark : light);
  return useStyles;
};
