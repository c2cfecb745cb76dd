import { STAGES } from '@portal/rules/production/stages.js';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** The stages from done to not begun, as every bar and legend lists them. */
export const STAGES_FROM_DONE = [...STAGES].reverse();

/** The share of each stage in `counts`. It is a picture only: figures stand beside it. */
export function StageBar({ counts, height = 10, style }) {
  const { colors, tones } = useTheme();
  const present = STAGES_FROM_DONE.filter((stage) => counts[stage] > 0);
  const bar = { height, flexDirection: 'row', gap: 1.5, borderRadius: height / 2, overflow: 'hidden' };
  return (
    <View aria-hidden style={[bar, present.length === 0 && { backgroundColor: colors.border }, style]}>
      {present.map((stage) => (
        <View key={stage} style={{ flex: counts[stage], minWidth: 3, backgroundColor: tones[stage].solid }} />
      ))}
    </View>
  );
}
