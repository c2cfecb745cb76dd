import { useSyncExternalStore } from 'react';
import { refreshTodos, todosNow, watchTodos } from '../../sync/schedule/todoStore';

export { addTodo, updateTodo } from '../../sync/schedule/todoChanges';

/** The person's `todos`, unsent changes included, and a `query` for the kit's loading and failed states. */
export function useTodos() {
  const { todos, byId, hasServerCopy, error } = useSyncExternalStore(watchTodos, todosNow);
  const data = hasServerCopy || todos.length > 0 ? todos : undefined;
  return { todos, byId, query: { data, error, refetch: refreshTodos } };
}

/** Undefined until the device has the list. */
export const useOpenTodoCount = () => useTodos().query.data?.filter(({ done }) => !done).length;
