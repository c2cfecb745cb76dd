import { useTranslation } from 'react-i18next';
import { formatAgo, formatDate, joinParts } from '../../helpers/format';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { IconTint } from '../IconTint';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { TitleLine } from '../TitleLine';
import { STATE_TONES, TYPE_LOOKS } from './looks';

export const leaveDates = ({ startDate, endDate }) =>
  startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;

function gistOf({ type, fields }, t) {
  if (type === 'leave') return joinParts(leaveDates(fields), t('approvals.days', { count: fields.days }));
  if (type === 'draft') return fields.body;
  return joinParts(fields.projectName, fields.items.map(({ name }) => name).join(', '));
}

/** With `onPress` it is a line of a list, and gives the gist too. */
export function ApprovalCard({ approval, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, status, steps, requesterName, createdAt } = approval;
  const turn = steps.findIndex(({ state }) => state === 'pending');
  const waiting =
    turn >= 0 &&
    t('approvals.stepOf', { step: turn + 1, total: steps.length, name: steps[turn].approverName });

  return (
    <Card onPress={onPress} style={styles.card}>
      <Inline gap="md">
        <IconTint {...TYPE_LOOKS[type]} />
        <TitleLine
          style={styles.title}
          status={<Pill label={t(`approvals.state.${status}`)} tone={STATE_TONES[status]} />}
        >
          <Text variant="strong">{title}</Text>
        </TitleLine>
      </Inline>
      {onPress && <Text numberOfLines={2}>{gistOf(approval, t)}</Text>}
      <Text variant="caption" color="muted">
        {joinParts(t(`approvals.type.${type}`), requesterName, formatAgo(createdAt))}
        {onPress && waiting && `\n${waiting}`}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ card: { gap: space.sm }, title: { flex: 1 } }));
