import { weightOf } from '@portal/rules/production/figures.js';
import { useNavigation } from '@react-navigation/native';
import { SearchX } from 'lucide-react-native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeight, joinParts } from '../../helpers/format';
import { useMemberSelection } from '../../hooks/production/useMemberList';
import { QueryList } from '../QueryList';
import { Screen } from '../Screen';
import { SearchBox } from '../SearchBox';
import { SectionTitle } from '../SectionTitle';
import { MarkRow } from './MarkRow';
import { MarkSheet } from './MarkSheet';
import { MemberFilters } from './MemberFilters';
import { MemberRow } from './MemberRow';
import { SelectionBar } from './SelectionBar';
import { useMemberActions } from './useMemberActions';

/**
 * A screen of a project's members, from `useMemberList`: search, filters, selection and batch actions.
 * `intro` stands above them, and gives way while a search is typed. `whenNoMembers` is an `EmptyState`'s props.
 */
export function MemberBrowser({ store, list, intro, whenNoMembers, ...screen }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const selection = useMemberSelection(store);
  const { actionsFor, sheets } = useMemberActions(store, selection.clear);
  const [openMark, setOpenMark] = useState(null);
  const { filter, found, changeFilter } = list;
  const projectId = store.project?.id;
  const hasMembers = store.members?.length > 0;
  const canSelect = hasMembers && actionsFor(store.members.slice(0, 1)).length > 0;
  const openMember = useCallback(
    ({ id }) => navigate('Member', { memberId: id, projectId }),
    [navigate, projectId],
  );

  function renderItem({ item }) {
    if (!item.pieces) {
      const onSelect = canSelect ? selection.select : undefined;
      return (
        <MemberRow
          member={item}
          today={list.today}
          selected={selection.has(item)}
          onSelect={onSelect}
          onPress={openMember}
        />
      );
    }
    const pieces = store.byMark(item.id);
    return (
      <MarkRow
        pieces={pieces}
        selected={item.pieces.every(selection.has)}
        onSelect={canSelect && ((checked) => selection.select(item.pieces, checked))}
        onPress={() => (pieces.length > 1 ? setOpenMark(item.id) : openMember(pieces[0]))}
      />
    );
  }

  function showPieces() {
    changeFilter({ mark: openMark, grouped: false });
    setOpenMark(null);
  }

  const allTicked = found.every(selection.has);
  const header = (store.data || intro) && (
    <>
      {!filter.search && intro}
      {hasMembers && (
        <>
          <SearchBox
            placeholder={t('members.search')}
            value={filter.search ?? ''}
            onChangeText={(search) => changeFilter({ search })}
            // Ready before the first key is struck.
            onFocus={store.index.searchTexts}
          />
          <MemberFilters store={store} filter={filter} onChange={changeFilter} />
        </>
      )}
      {found.length > 0 && (
        <SectionTitle
          title={joinParts(t('members.count', { count: found.length }), formatWeight(weightOf(found)))}
          link={
            canSelect && {
              label: t(allTicked ? 'members.selectNone' : 'members.selectAll'),
              onPress: () => selection.select(found, !allTicked),
            }
          }
        />
      )}
    </>
  );
  const noMatches = {
    icon: SearchX,
    tone: 'neutral',
    title: t('members.noMatches'),
    action: { label: t('members.clearFilters'), onPress: list.clearFilter },
    compact: true,
  };
  const footer = selection.members.length > 0 && (
    <SelectionBar
      store={store}
      members={selection.members}
      actionsFor={actionsFor}
      onClear={selection.clear}
    />
  );

  return (
    <Screen scroll={false} footer={footer} {...screen}>
      <QueryList
        grouped
        query={store}
        items={list.rows}
        renderItem={renderItem}
        header={header}
        empty={
          hasMembers
            ? noMatches
            : (whenNoMembers ?? { title: t('members.noneYet'), message: t('members.noneYetWait') })
        }
        onEndReached={list.showMore}
      />
      {store.data && sheets}
      {store.data && openMark !== null && (
        <MarkSheet
          store={store}
          mark={openMark}
          onShowPieces={showPieces}
          onClose={() => setOpenMark(null)}
        />
      )}
    </Screen>
  );
}
