import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider, configureFonts } from 'react-native-paper';
import { darkTheme } from '../../assets/theme/dark';
import { lightTheme } from '../../assets/theme/light';
import { languageFor, showLanguage } from '../../helpers/i18n';
import { usePreferences } from '../../hooks/usePreferences';
import { ThemeContext } from '../../hooks/useTheme';
import { matchChrome } from '../../libs/pageChrome';
import { preferences } from '../../libs/preferences';
import { useTextScale } from '../../libs/textScale';

// Not Paper's MD3 themes: its Babel plugin does not know them, and would bundle all of Paper.
const paperThemeOf = ({ colors, fontFamily, dark }) => ({
  ...DefaultTheme,
  dark,
  fonts: configureFonts({ config: { fontFamily } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.danger,
  },
});

const lookOf = (theme) => ({
  usual: theme,
  large: { ...theme, largeText: true },
  paper: paperThemeOf(theme),
});
const LOOKS = { light: lookOf(lightTheme), dark: lookOf(darkTheme) };
const LARGE_TEXT_FROM = 1.25;

function Applied({ appearance, language: chosenLanguage, children }) {
  const systemScheme = useColorScheme();
  const { usual, large, paper } = LOOKS[appearance] ?? LOOKS[systemScheme] ?? LOOKS.light;
  const theme = useTextScale() >= LARGE_TEXT_FROM ? large : usual;
  const language = languageFor(chosenLanguage, useLocales());

  useLayoutEffect(() => {
    showLanguage(language);
    matchChrome({ appearance, theme, language });
  }, [appearance, theme, language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ThemeProvider theme={paper}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

/** Gives the app its theme and language: the person's choice, or else the system's. */
export function Appearance({ children }) {
  const chosen = usePreferences();
  useEffect(() => {
    preferences.load();
  }, []);
  return chosen && <Applied {...chosen}>{children}</Applied>;
}
