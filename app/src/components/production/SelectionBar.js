import { weightOf } from '@portal/rules/production/figures.js';
import { useIsFocused } from '@react-navigation/native';
import { Ellipsis, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWeight } from '../../helpers/format';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../Button';
import { showActions } from '../dialogs';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { someMembers } from './memberTexts';
import { moveForward, nextStageOf } from './stageActions';

/** The footer while members are ticked: their next step, and everything else behind the dots. */
export function SelectionBar({ store, members, actionsFor, onClear }) {
  const { t } = useTranslation();
  const stage = useProjectAbilities(store.project).writeField && nextStageOf(members);
  const openMenu = () => showActions({ title: someMembers(members), actions: actionsFor(members) });
  useBackButton(onClear, useIsFocused());

  return (
    <Inline gap="xs">
      <IconButton
        icon={X}
        color="muted"
        label={t('members.clearSelection')}
        onPress={onClear}
        style={styles.clear}
      />
      <View role="status" style={styles.texts}>
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {t('members.selected', { count: members.length })}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {formatWeight(weightOf(members))}
        </Text>
      </View>
      {stage ? (
        <>
          <IconButton icon={Ellipsis} label={t('members.actions')} onPress={openMenu} />
          <Button
            title={t('members.markAs', { stage })}
            onPress={async () => (await moveForward(store, members, stage)) && onClear()}
            style={styles.main}
          />
        </>
      ) : (
        <Button title={t('members.actions')} onPress={openMenu} style={styles.main} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  clear: { marginLeft: -10, marginRight: -4 },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: 70 },
  main: { flexShrink: 1, paddingHorizontal: 16 },
});
