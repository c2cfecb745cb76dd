import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

export function Divider({ inset = 14 }) {
  const { colors } = useTheme();
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border, opacity: 0.7 }} />
  );
}
