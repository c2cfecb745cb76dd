import { curveOf } from '@portal/rules/production/figures.js';
import { ChevronRight } from 'lucide-react-native';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../helpers/format';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Dot } from '../Dot';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ProgressHeadline } from './ProgressHeadline';
import { Sparkline } from './Sparkline';
import { StageBar, STAGES_FROM_DONE } from './StageBar';

const NO_MEMBERS = [];

// It reads every member, and may follow the rest of the screen by a moment.
const Trend = memo(function Trend({ members, today }) {
  const curve = useMemo(() => curveOf(members, today), [members, today]);
  return curve.length > 1 ? <Sparkline curve={curve} total={members.length} /> : null;
});

/** The percentage, which opens the overview, over the count of each stage, which filters by it. */
export function ProjectSummary({ totals, members = NO_MEMBERS, today, stage: chosen, onStage, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const trendMembers = useDeferredValue(members, NO_MEMBERS);
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} accessibilityHint={t('overview.title')} style={styles.headline}>
        <ProgressHeadline totals={totals} />
        {!largeText && <Trend members={trendMembers} today={today} />}
        <ChevronRight size={18} color={colors.outline} style={styles.chevron} />
      </Touchable>
      <StageBar counts={totals.stageCounts} />
      <View style={styles.legend}>
        {STAGES_FROM_DONE.map((stage) => (
          <Touchable
            key={stage}
            label={`${t(`stages.${stage}`)} ${formatNumber(totals.stageCounts[stage])}`}
            onPress={() => onStage(stage === chosen ? null : stage)}
            style={[styles.stage, stage === chosen && styles.chosen]}
          >
            <Text variant="strong">{formatNumber(totals.stageCounts[stage])}</Text>
            <Inline style={styles.name}>
              <Dot tone={stage} size={7} />
              <Text variant="caption" color={stage === chosen ? 'text' : 'muted'} style={styles.label}>
                {t(`stages.${stage}`)}
              </Text>
            </Inline>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, largeText, space, radius, size }) => ({
  card: { paddingBottom: 6, paddingTop: space.md },
  headline: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
  chevron: { marginHorizontal: -6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, marginTop: -space.xs },
  stage: {
    flexGrow: 1,
    flexBasis: largeText ? '50%' : 'auto',
    minHeight: size.target,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.track },
  name: { gap: 3 },
  label: { fontSize: 11.5 },
}));
