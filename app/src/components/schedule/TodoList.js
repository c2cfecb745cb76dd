import { ListChecks } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { todoSections } from '../../helpers/schedule/todoLists';
import { useTodos } from '../../hooks/schedule/useTodos';
import { SectionedList } from './SectionedList';
import { moveToDay } from './todoActions';
import { TodoRow } from './TodoRow';

// The latest few stay in view, so that a to-do just checked is seen to land.
const DONE_IN_VIEW = 3;

export function TodoList({ today }) {
  const { t } = useTranslation();
  const { todos, query } = useTodos();
  const [showsAllDone, setShowsAllDone] = useState(false);
  const groups = todoSections(todos, today);
  const links = {
    overdue: { label: t('todos.moveToToday'), onPress: () => moveToDay(groups.overdue, today) },
    done: groups.done.length > DONE_IN_VIEW && {
      label: t(showsAllDone ? 'todos.hide' : 'todos.show'),
      onPress: () => setShowsAllDone(!showsAllDone),
    },
  };
  const sections = Object.entries(groups)
    .filter(([, rows]) => rows.length > 0)
    .map(([id, rows]) => ({
      id,
      title: `${t(`todos.sections.${id}`)} · ${rows.length}`,
      link: links[id],
      rows: id === 'done' && !showsAllDone ? rows.slice(0, DONE_IN_VIEW) : rows,
    }));

  return (
    <SectionedList
      query={query}
      sections={sections}
      renderRow={(todo, section) => (
        <TodoRow key={todo.id} todo={todo} today={today} onDay={section === 'today' ? today : undefined} />
      )}
      empty={{ icon: ListChecks, title: t('todos.empty'), message: t('todos.emptyHint') }}
    />
  );
}
