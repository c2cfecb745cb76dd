import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from 'lucide-react-native';
import { formatNumber, formatWeight } from '../../../helpers/format';
import { NONE } from '../../../sync/production/findMembers';
import { Button } from '../../Button';
import { Dot } from '../../Dot';
import { IconButton } from '../../IconButton';
import { Inline } from '../../Inline';
import { Row } from '../../Row';
import { RowGroup } from '../../RowGroup';
import { Text } from '../../Text';
import { phaseName } from '../memberTexts';
import { shippedLine } from '../ProjectCard';
import { SchedulePill } from '../SchedulePill';
import { StageBar, STAGES_FROM_DONE } from '../StageBar';

const PHASES_AT_A_TIME = 12;

/** A count and a weight for each stage in `amounts`. */
export function StageAmounts({ amounts, onOpen }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {STAGES_FROM_DONE.filter((stage) => amounts[stage]).map((stage) => (
        <Row
          key={stage}
          start={<Dot tone={stage} size={10} />}
          title={t(`stages.${stage}`)}
          status={
            <Inline gap="md">
              <Text variant="strong">{formatNumber(amounts[stage].count)}</Text>
              <Text color="muted" align="right" style={styles.weight}>
                {formatWeight(amounts[stage].weightKg)}
              </Text>
            </Inline>
          }
          chevron
          onPress={() => onOpen(stage)}
          style={styles.amount}
        />
      ))}
    </RowGroup>
  );
}

export function PhaseRows({ phases, onOpen, onShowIn3d }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PHASES_AT_A_TIME);
  return (
    <RowGroup>
      {phases.slice(0, shown).map(({ phase, ...totals }) => (
        <Row
          key={phase ?? NONE}
          title={`${phaseName(phase)} · ${totals.progress}%`}
          chevron={!onShowIn3d || phase === null}
          onPress={() => onOpen({ phase: phase ?? NONE })}
          after={
            onShowIn3d &&
            phase !== null && (
              <IconButton
                icon={Box}
                color="accent"
                label={t('overview.phaseIn3d', { name: phaseName(phase) })}
                onPress={() => onShowIn3d(phase)}
              />
            )
          }
        >
          <StageBar counts={totals.stageCounts} height={8} style={styles.bar} />
          <Inline spread wrap>
            <Text variant="caption">{shippedLine(totals)}</Text>
            <SchedulePill totals={totals} />
          </Inline>
        </Row>
      ))}
      {phases.length > shown && (
        <Button
          variant="link"
          title={t('overview.showMore')}
          onPress={() => setShown(shown + PHASES_AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 46 },
  weight: { minWidth: 80 },
  bar: { marginVertical: 6 },
});
