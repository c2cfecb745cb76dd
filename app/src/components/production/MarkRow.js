import { totalsOf } from '@portal/rules/production/figures.js';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../helpers/format';
import { Row } from '../Row';
import { Text } from '../Text';
import { TickBox } from '../TickBox';
import { StageBar, STAGES_FROM_DONE } from './StageBar';

/** "4 of 6 painted": how many pieces are at the furthest stage that any has reached. */
export function markProgress({ stageCounts, memberTotal }) {
  const stage = STAGES_FROM_DONE.find((each) => stageCounts[each] > 0);
  return i18next.t('members.markProgress', { done: stageCounts[stage], total: memberTotal, stage });
}

/** All `pieces` of one mark as one row. `place` names their project. */
export function MarkRow({ pieces, place, selected, onSelect, onPress }) {
  const { t } = useTranslation();
  const [{ mark, profile, pieceCount }] = pieces;
  // A search may bring only some pieces of a mark, and those say nothing about the rest.
  const isWhole = pieces.length === pieceCount;
  const totals = totalsOf(pieces);
  const tick = onSelect && (
    <TickBox label={t('members.select', { name: mark })} checked={selected} onChange={onSelect} />
  );
  return (
    <Row
      title={mark}
      subtitle={joinParts(
        isWhole ? markProgress(totals) : t('members.count', { count: pieceCount }),
        profile,
      )}
      before={tick}
      onPress={onPress}
      end={isWhole && <StageBar counts={totals.stageCounts} height={8} style={styles.bar} />}
      chevron
    >
      {Boolean(place) && <Text variant="caption">{place}</Text>}
      {isWhole && totals.heldCount > 0 && (
        <Text variant="small" color="danger">
          {t('members.countOnHold', { count: totals.heldCount })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: 56 } });
