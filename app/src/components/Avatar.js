import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

const TONES = ['accent', 'info', 'success', 'warning', 'painted'];

// A Korean name is shown by its given name, any other by its initials.
function lettersOf(name) {
  if (/^[가-힣]{2,4}$/.test(name)) return name.slice(-2);
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map(([letter]) => letter.toUpperCase()).join('');
}

export function Avatar({ name = '', size = 40 }) {
  const { tones } = useTheme();
  const sum = [...name].reduce((total, letter) => total + letter.codePointAt(0), 0);
  const { text, tint } = tones[TONES[sum % TONES.length]];
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text
        variant="strong"
        color={text}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {lettersOf(name)}
      </Text>
    </View>
  );
}
