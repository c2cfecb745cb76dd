import { totalsOf } from '@portal/rules/production/figures.js';
import { pickOfMark } from '@portal/rules/production/moves.js';
import { Minus, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Input } from '../Input';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { memberFacts } from './memberTexts';
import { moveCountOfMark, nextStageOf, SHOP_STAGES } from './stageActions';
import { StageBar, STAGES_FROM_DONE } from './StageBar';
import { StagePill } from './StagePill';

function CountPicker({ typed, most, onChange }) {
  const { t } = useTranslation();
  const count = Number(typed);
  const step = (by) => onChange(String(Math.min(most, count + by)));
  return (
    <Inline gap="md" style={styles.picker}>
      <IconButton
        floating
        icon={Minus}
        label={t('members.oneFewer')}
        disabled={count <= 1}
        onPress={() => step(-1)}
      />
      <View style={styles.count}>
        <Input
          aria-label={t('members.howMany')}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          invalid={count > most}
          value={typed}
          onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
        />
      </View>
      <IconButton
        floating
        icon={Plus}
        label={t('members.oneMore')}
        disabled={count >= most}
        onPress={() => step(1)}
      />
      <Button compact variant="link" title={t('members.allOf', { count: most })} onPress={() => step(most)} />
    </Inline>
  );
}

/** Where the pieces of one mark stand, and "so many more" to a stage. */
export function MarkSheet({ store, mark, onShowPieces, onClose }) {
  const { t } = useTranslation();
  const pieces = store.byMark(mark);
  const can = useProjectAbilities(store.project);
  const stages = SHOP_STAGES.filter((each) => can.writeField && pickOfMark(pieces, each).length > 0);
  const [chosen, setChosen] = useState(nextStageOf(pieces));
  const [typed, setTyped] = useState('1');
  if (pieces.length === 0) return null;

  const stage = stages.includes(chosen) ? chosen : stages[0];
  const [count, most] = [Number(typed), stage ? pickOfMark(pieces, stage).length : 0];
  const { stageCounts } = totalsOf(pieces);

  function move() {
    onClose();
    moveCountOfMark(store, mark, count, stage);
  }

  const footer = (
    <>
      {stage && (
        <Button
          title={t('members.markMore', { count, stage })}
          disabled={count < 1 || count > most}
          onPress={move}
        />
      )}
      <Button
        variant="neutral"
        title={t('members.showPieces', { count: pieces.length })}
        onPress={onShowPieces}
      />
    </>
  );
  return (
    <Sheet title={mark} subtitle={memberFacts(pieces[0])} onClose={onClose} footer={footer}>
      <StageBar counts={stageCounts} />
      <Inline wrap>
        {STAGES_FROM_DONE.filter((each) => stageCounts[each] > 0).map((each) => (
          <StagePill key={each} stage={each} label={`${t(`stages.${each}`)} ${stageCounts[each]}`} />
        ))}
      </Inline>
      {stages.length > 1 && (
        <Segments
          label={t('members.fields.stage')}
          options={stages.map((each) => ({ value: each, label: t(`stages.${each}`) }))}
          value={stage}
          onChange={setChosen}
        />
      )}
      {stage && <CountPicker typed={typed} most={most} onChange={setTyped} />}
      {!pieces[0].interchangeable && <Text variant="caption">{t('members.notInterchangeable')}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { justifyContent: 'center' }, count: { width: 88 } });
