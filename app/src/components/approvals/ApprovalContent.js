import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatNumber, joinParts } from '../../helpers/format';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { leaveDates } from './ApprovalCard';
import { STATE_TONES } from './looks';

const Prose = ({ text }) =>
  text ? (
    <Card>
      <Text selectable>{text}</Text>
    </Card>
  ) : null;

export function RequestedThings({ approval: { type, fields } }) {
  const { t } = useTranslation();
  if (type === 'draft') return <Prose text={fields.body} />;
  if (type === 'leave') {
    return (
      <>
        <RowGroup>
          <Row title={leaveDates(fields)} value={t('approvals.days', { count: fields.days })} />
        </RowGroup>
        <Prose text={fields.reason} />
      </>
    );
  }
  return (
    <RowGroup label={fields.projectName ?? t('approvals.items')}>
      {fields.items.map(({ name, spec, qty, unit, neededBy }, index) => (
        <Row
          key={index}
          title={name}
          subtitle={joinParts(spec, t('approvals.neededOn', { date: formatDate(neededBy) }))}
          value={`${formatNumber(qty, 3)} ${unit}`}
        />
      ))}
    </RowGroup>
  );
}

export function LineSteps({ approval: { steps, status } }) {
  const { t } = useTranslation();
  const stateName = (state) => (state === 'waiting' && status !== 'pending' ? 'skipped' : state);
  return (
    <RowGroup label={t('approvals.line')}>
      {steps.map(({ approverId, approverName, state, comment, at }, index) => (
        <Row
          key={approverId}
          start={<Avatar name={approverName} />}
          title={approverName}
          subtitle={joinParts(t('approvals.step', { step: index + 1 }), at && formatDateTime(at))}
          status={<Pill label={t(`approvals.state.${stateName(state)}`)} tone={STATE_TONES[state]} />}
        >
          {comment ? <Text selectable>{comment}</Text> : null}
        </Row>
      ))}
    </RowGroup>
  );
}
