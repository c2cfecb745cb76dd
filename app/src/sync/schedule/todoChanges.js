import { editTodo, nextTodoId } from '@portal/rules/schedule/todoRepeats.js';
import { newTodo, newTodoSchema, todoChangesSchema } from '@portal/rules/schedule/todos.js';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { newId } from '../../libs/ids';
import { queueTodos, todosNow, withTodos } from './todoStore';

export async function addTodo(fields) {
  const todo = newTodo(newId(), newTodoSchema.parse(fields), new Date());
  await queueTodos([todo]);
  return todo;
}

/**
 * `changes` are fields, or a function from the to-do as it is now to them. Resolves to the to-dos that changed:
 * this one, and the next if checking it brought one.
 */
export const updateTodo = (id, changes) =>
  withTodos(async () => {
    const { byId } = todosNow();
    const todo = byId.get(id);
    if (!todo) return [];
    const { deleted, ...fields } = typeof changes === 'function' ? changes(todo) : changes;
    const when = { next: byId.get(nextTodoId(id)), now: new Date(), today: deviceToday() };
    const touched = editTodo(todo, { ...todoChangesSchema.parse(fields), deleted }, when);
    if (JSON.stringify(touched[0].stamps) !== JSON.stringify(todo.stamps)) await queueTodos(touched);
    return touched;
  });
