import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { todosOn } from '../../helpers/schedule/todoLists';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { QuickAdd } from './QuickAdd';
import { TodoRow } from './TodoRow';

// A backlog must not bury the day's own to-dos.
const MOST_OVERDUE = 5;

/** The to-dos of one day, and the line that adds one to it. */
export function DayTodos({ todos, date, today }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const listed = todosOn(todos, date, today);
  // The overdue come first, from the oldest.
  const folded = showsAll ? 0 : Math.max(0, listed.filter(({ due }) => due < date).length - MOST_OVERDUE);
  return (
    <RowGroup>
      {folded > 0 && (
        <Button
          key="folded"
          variant="link"
          icon={ChevronDown}
          title={t('todos.olderOverdue', { count: folded })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {listed.slice(folded).map((todo) => (
        <TodoRow key={todo.id} todo={todo} today={today} onDay={date} />
      ))}
      <QuickAdd key="add" date={date} today={today} />
    </RowGroup>
  );
}
