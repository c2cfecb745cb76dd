import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** An icon on a pale tint of its tone. */
export function IconTint({ icon: Icon, tone = 'accent', size = 36, round = false }) {
  const { colors, tones, dark } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${tones[tone].solid}${dark ? '33' : '1F'}`,
  };
  return (
    <View style={frame}>
      <Icon size={Math.round(size * 0.52)} color={tone === 'accent' ? colors.accent : tones[tone].text} />
    </View>
  );
}
