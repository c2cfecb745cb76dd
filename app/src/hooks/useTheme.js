import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme } from '../assets/theme/light';

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
