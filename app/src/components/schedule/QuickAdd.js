import { readTypedTodo } from '@portal/rules/schedule/typedTodo.js';
import { LONGEST_TODO } from '@portal/rules/schedule/todos.js';
import { ArrowUp, CalendarCheck, Plus, X } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { joinParts } from '../../helpers/format';
import { dueText, everyText } from '../../helpers/schedule/wording';
import { addTodo } from '../../hooks/schedule/useTodos';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { enlarged } from '../../libs/textScale';
import { openLink } from '../../libs/links';
import { showError, showToast } from '../../libs/toast';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { IconButton } from '../IconButton';
import { DateChips } from './DateChips';

const EMPTY = { line: '', chosen: undefined, isLiteral: false };

/** A chip wins over a typed date, and a typed date over the day in view. */
function draftOf({ line, chosen, isLiteral }, date) {
  const { dateIsGuessed, ...typed } = isLiteral ? { title: line.trim() } : readTypedTodo(line, new Date());
  const due = chosen !== undefined ? chosen : (dateIsGuessed && date) || typed.due || date;
  const time = (due && typed.time) || null;
  return { todo: { ...typed, due, time, reminderMinutes: time ? 0 : null }, wasRead: Boolean(typed.due) };
}

/** One line that adds a to-do, due on `date` unless the line or a chip says otherwise. */
export function QuickAdd({ date = null, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark, largestText } = useTheme();
  const input = useRef(null);
  const [entry, setEntry] = useState(EMPTY);
  const { todo, wasRead } = draftOf(entry, date);
  const when = joinParts(dueText(todo), todo.repeat && everyText(todo.repeat.unit, todo.repeat.every));

  function change(changes) {
    setEntry({ ...entry, ...changes });
    input.current?.focus();
  }

  async function add() {
    if (!todo.title) return;
    setEntry(EMPTY);
    try {
      const { id } = await addTodo(todo);
      if (!date || todo.due === date) return;
      const action = { label: t('todos.open'), onPress: () => openLink(`/todos/${id}`) };
      showToast(todo.due ? t('todos.addedFor', { when }) : t('todos.added'), { action });
    } catch (error) {
      setEntry(entry);
      showError(error);
    }
  }

  return (
    <View>
      <View style={styles.line}>
        <Plus size={22} color={colors.accent} />
        <TextInput
          ref={input}
          aria-label={t('todos.add')}
          placeholder={t('todos.addHint')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxLength={LONGEST_TODO.title}
          maxFontSizeMultiplier={largestText}
          value={entry.line}
          onChangeText={(line) => setEntry(line ? { ...entry, line } : EMPTY)}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={add}
          style={enlarged(styles.input, largestText)}
        />
        {Boolean(todo.title) && <IconButton active icon={ArrowUp} label={t('common.add')} onPress={add} />}
      </View>
      {Boolean(todo.title) && (
        <ChipBar style={styles.chips}>
          {wasRead && Boolean(when) && (
            <Chip
              selected
              icon={CalendarCheck}
              endIcon={X}
              label={when}
              aria-label={t('todos.keepAsText', { when })}
              onPress={() => change({ isLiteral: true })}
            />
          )}
          <DateChips
            today={today}
            value={wasRead && when ? undefined : todo.due}
            onChange={(chosen) => change({ chosen })}
          />
        </ChipBar>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: 15, paddingRight: 6 },
  input: { ...type.input, flex: 1, minWidth: 0, minHeight: 54, padding: 0, color: colors.text },
  chips: { marginHorizontal: 0, marginVertical: 0, marginBottom: 6 },
}));
