import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, the keyboard, the window behind the app) match the app. */
export function matchChrome({ appearance, theme }) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(theme.colors.page);
}
