import { rankOf, STAGES } from '@portal/rules/production/stages.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';

/** The five stages in a line, filled as far as `stage`. */
export function StageSteps({ stage: current }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.steps}>
      {STAGES.map((stage) => (
        <View key={stage} style={styles.step}>
          <View
            style={[
              styles.bar,
              rankOf(stage) <= rankOf(current) && { backgroundColor: tones[current].solid },
            ]}
          />
          <Text
            variant="small"
            color={stage === current ? current : 'muted'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.name, stage !== current && styles.other]}
          >
            {t(`stages.${stage}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  steps: { flexDirection: 'row', gap: 3, marginTop: space.xs },
  step: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', gap: 6 },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.border },
  name: { fontSize: 11.5 },
  other: { fontWeight: '400' },
}));
