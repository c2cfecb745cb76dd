import { todosOn } from '../../helpers/schedule/todoLists';
import { RowGroup } from '../RowGroup';
import { QuickAdd } from './QuickAdd';
import { TodoRow } from './TodoRow';

/** The to-dos of one day, and the line that adds one to it. */
export function DayTodos({ todos, date, today }) {
  return (
    <RowGroup>
      {todosOn(todos, date, today).map((todo) => (
        <TodoRow key={todo.id} todo={todo} today={today} onDay={date} />
      ))}
      <QuickAdd key="add" date={date} today={today} />
    </RowGroup>
  );
}
