import { isLate } from '@portal/rules/production/stages.js';
import { CloudUpload } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinParts } from '../../helpers/format';
import { useTheme } from '../../hooks/useTheme';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { Text } from '../Text';
import { TickBox } from '../TickBox';
import { memberFacts, pieceName } from './memberTexts';
import { StagePill } from './StagePill';

/**
 * `onPress(member)` opens it, and `onSelect(members, checked)` adds a tick box. With `today` it says when
 * it is late. `warning` replaces the red line about holds and lateness. Other props go to the `Row`.
 */
export const MemberRow = memo(function MemberRow({
  member,
  today,
  selected,
  onSelect,
  onPress,
  warning,
  ...row
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = pieceName(member);
  const late =
    today && isLate(member, today) && t('members.dueOn', { date: formatDate(member.plannedShipDate) });
  const trouble = warning ?? joinParts(member.held && t('members.onHold'), late);
  const tick = onSelect && (
    <TickBox
      label={t('members.select', { name })}
      checked={selected}
      onChange={(on) => onSelect([member], on)}
    />
  );
  return (
    <Row
      title={name}
      subtitle={memberFacts(member)}
      before={tick}
      onPress={onPress && (() => onPress(member))}
      longSubtitle
      status={
        <Inline gap="xs">
          {member.unsent && (
            <CloudUpload size={16} color={colors.muted} role="img" aria-label={t('members.unsent')} />
          )}
          <StagePill stage={member.stage} />
        </Inline>
      }
      {...row}
    >
      {Boolean(trouble) && (
        <Text variant="small" color="danger">
          {trouble}
        </Text>
      )}
    </Row>
  );
});
