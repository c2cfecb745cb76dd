import { groupsOf } from '@portal/rules/production/steps.js';
import { SearchX } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findMembers } from '../../sync/production/findMembers';
import { EmptyState } from '../EmptyState';
import { memberFacts } from '../production/memberTexts';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MOST_SHOWN = 30;

/** Searches the marks on the device. `onFind` gets all the pieces of the chosen one. */
export function FindSheet({ store, onFind, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data } = store;
  const marks = useMemo(
    () => groupsOf(findMembers(data, { search }), (member) => member.mark),
    [data, search],
  );

  function choose([{ mark }]) {
    onClose();
    onFind(store.byMark(mark));
  }
  const box = (
    <SearchBox
      autoFocus
      value={search}
      placeholder={t('model.findHint')}
      onChangeText={setSearch}
      onSubmitEditing={() => marks[0] && choose(marks[0])}
    />
  );
  return (
    <Sheet flush title={t('model.find')} top={box} onClose={onClose}>
      {marks.slice(0, MOST_SHOWN).map((pieces) => (
        <Row
          key={pieces[0].mark}
          title={pieces[0].mark}
          subtitle={memberFacts(pieces[0])}
          value={`× ${pieces[0].pieceCount}`}
          onPress={() => choose(pieces)}
        />
      ))}
      {marks.length > MOST_SHOWN && (
        <Text variant="caption" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
      {marks.length === 0 && (
        <EmptyState compact icon={SearchX} tone="neutral" title={t('common.noMatches')} />
      )}
    </Sheet>
  );
}
