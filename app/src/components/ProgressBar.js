import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../hooks/useTheme';

/** `value` runs from 0 to 1; without one the bar shows work of unknown length. */
export function ProgressBar({ value, label, tone = 'accent', height = 10, style }) {
  const { colors, tones } = useTheme();
  const known = Number.isFinite(value);
  const share = known ? Math.min(Math.max(value, 0), 1) : 0;
  const range = known && {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(share * 100),
  };
  return (
    <View accessible role="progressbar" aria-label={label} {...range} style={style}>
      <Bar
        progress={share}
        indeterminate={!known}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={tones[tone].solid}
        unfilledColor={colors.border}
      />
    </View>
  );
}
