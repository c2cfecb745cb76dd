import { useNavigation } from '@react-navigation/native';
import { Box, CopyPlus, EyeOff, Focus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { showActions } from '../dialogs';
import { Inline } from '../Inline';
import { someMembers } from '../production/memberTexts';
import { SelectionBar } from '../production/SelectionBar';
import { useMemberActions } from '../production/useMemberActions';
import { Text } from '../Text';
import { MemberCard } from './MemberCard';

/** One member's card, or the count, weight and actions of several. */
export function SelectionPanel({ store, view, today, isDrawn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selected, selectingSeveral, clearSelection } = view;
  const work = useMemberActions(store, selectingSeveral ? clearSelection : undefined);

  function actionsFor(members) {
    const [{ mark, pieceCount }] = members;
    return [
      ...work.actionsFor(members).filter(({ icon }) => icon !== Box),
      members.length === 1 &&
        pieceCount > 1 && {
          icon: CopyPlus,
          label: t('model.selectMark', { mark, count: pieceCount }),
          onPress: () => view.select(store.byMark(mark)),
        },
      selectingSeveral && {
        icon: Focus,
        label: t('model.isolate'),
        onPress: () => view.isolate(members, someMembers(members)),
      },
      { icon: EyeOff, label: t('model.hide'), onPress: () => view.hide(members) },
    ].filter(Boolean);
  }

  if (selected.length === 0) {
    return (
      <Inline>
        <Text style={styles.hint}>{t('model.tapToSelect')}</Text>
        <Button variant="secondary" title={t('common.cancel')} onPress={clearSelection} />
      </Inline>
    );
  }
  const [member] = selected;
  return (
    <>
      {selectingSeveral ? (
        <SelectionBar store={store} members={selected} actionsFor={actionsFor} onClear={clearSelection} />
      ) : (
        <MemberCard
          store={store}
          view={view}
          member={member}
          today={today}
          isDrawn={isDrawn(member)}
          onMenu={() => showActions({ title: someMembers(selected), actions: actionsFor(selected) })}
          onOpen={() => navigation.navigate('Member', { memberId: member.id, projectId: store.project.id })}
        />
      )}
      {work.sheets}
    </>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
