import { CalendarCheck, CirclePause, Clock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber, formatWeight, joinParts } from '../../../helpers/format';
import { Card } from '../../Card';
import { FigureCard, FigureRow } from '../../FigureCard';
import { Inline } from '../../Inline';
import { Row } from '../../Row';
import { RowGroup } from '../../RowGroup';
import { Text } from '../../Text';
import { ProgressHeadline } from '../ProgressHeadline';
import { shippedLine } from '../ProjectCard';
import { SchedulePill } from '../SchedulePill';
import { StageBar } from '../StageBar';

/** The headline: how far the job is, what holds it up, and when it should end. */
export function Standing({ figures: { totals, late, held, forecast }, onOpen }) {
  const { t } = useTranslation();
  const trouble = (icon, tone, label, { count, weightKg }, filter) => (
    <FigureCard
      icon={icon}
      tone={count > 0 ? tone : 'neutral'}
      value={formatNumber(count)}
      label={joinParts(label, count > 0 && formatWeight(weightKg))}
      onPress={() => onOpen(filter)}
    />
  );
  return (
    <>
      <Card onPress={() => onOpen({ stage: 'shipped' })}>
        <Inline gap="md">
          <ProgressHeadline totals={totals} />
        </Inline>
        <StageBar counts={totals.stageCounts} />
        <Inline spread wrap>
          <Text variant="caption">{shippedLine(totals)}</Text>
          <SchedulePill totals={totals} />
        </Inline>
      </Card>
      <FigureRow>
        {trouble(Clock, 'danger', t('members.late'), late, { late: true })}
        {trouble(CirclePause, 'warning', t('members.onHold'), held, { held: true })}
      </FigureRow>
      {forecast && (
        <RowGroup>
          <Row
            icon={CalendarCheck}
            tone="info"
            title={t('overview.forecast', { date: formatDate(forecast.date) })}
            subtitle={t('overview.forecastBasis', {
              left: totals.memberTotal - totals.memberShipped,
              perWeek: forecast.perWeek,
            })}
            onPress={() => onOpen({ unshipped: true })}
          />
        </RowGroup>
      )}
    </>
  );
}
