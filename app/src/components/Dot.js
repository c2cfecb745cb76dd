import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** A dot in a tone's solid colour, or in `color`. It always stands beside a label. */
export function Dot({ tone = 'accent', color, size = 8, style }) {
  const { tones } = useTheme();
  const backgroundColor = color ?? tones[tone].solid;
  return <View style={[{ width: size, height: size, borderRadius: size / 2, backgroundColor }, style]} />;
}
