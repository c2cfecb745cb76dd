import { Bell, Check, Repeat, RotateCcw, Star, Trash2 } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { joinParts } from '../../helpers/format';
import { dueText } from '../../helpers/schedule/wording';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { openLink } from '../../libs/links';
import { Text } from '../Text';
import { TickBox } from '../TickBox';
import { Touchable } from '../Touchable';
import { deleteTodo, toggleDone } from './todoActions';
import { useSwipe } from './useSwipe';

/** What a swipe to that side is about to do. */
function Behind({ side, done }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, tint } = useTheme().tones[side > 0 ? 'success' : 'danger'];
  const [Icon, label] =
    side < 0 ? [Trash2, 'common.delete'] : done ? [RotateCcw, 'todos.uncheck'] : [Check, 'common.done'];
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.behind,
        side < 0 && styles.fromRight,
        { backgroundColor: tint },
      ]}
    >
      <Icon size={20} color={text} />
      <Text variant="label" color={text}>
        {t(label)}
      </Text>
    </View>
  );
}

/** Swipe right to check and left to delete. `onDay` is the date of its list, which it then leaves unsaid. */
export const TodoRow = memo(function TodoRow({ todo, today, onDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const swipe = useSwipe((side) => (side > 0 ? toggleDone(todo) : deleteTodo(todo)));
  const { id, title, done, due, time, checklist, link } = todo;
  const steps = checklist.length > 0 && `${checklist.filter((step) => step.done).length}/${checklist.length}`;
  const line = joinParts(due === onDay ? time : dueText(todo), steps, link?.label !== title && link?.label);

  return (
    <View {...swipe.frame}>
      {swipe.side !== 0 && <Behind side={swipe.side} done={done} />}
      <Animated.View style={[styles.row, swipe.moving]}>
        <TickBox label={title} checked={done} onChange={() => toggleDone(todo)} />
        <Touchable
          label={joinParts(t('todos.openOne', { title }), line, todo.starred && t('todos.starred'))}
          onPress={() => openLink(`/todos/${id}`)}
          style={styles.body}
        >
          <View style={styles.texts}>
            <Text color={done ? 'muted' : 'text'} style={done && styles.done}>
              {title}
            </Text>
            {Boolean(line) && (
              <Text
                variant="caption"
                numberOfLines={2}
                color={!done && due && due < today ? 'danger' : 'muted'}
              >
                {line}
              </Text>
            )}
          </View>
          {todo.repeat && <Repeat size={15} color={colors.muted} />}
          {todo.reminderMinutes !== null && due && <Bell size={15} color={colors.muted} />}
          {todo.starred && <Star size={18} color={tones.warning.text} fill={tones.warning.solid} />}
        </Touchable>
      </Animated.View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs, backgroundColor: colors.card },
  body: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 2,
    paddingRight: 14,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  behind: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  fromRight: { flexDirection: 'row-reverse' },
}));
