import i18next from 'i18next';
import { dueText } from '../../helpers/schedule/wording';
import { updateTodo } from '../../hooks/schedule/useTodos';
import { showError, showToast } from '../../libs/toast';

export const saveChange = (id, changes) => updateTodo(id, changes).catch(showError);

export async function toggleDone({ id, done }) {
  const touched = await saveChange(id, { done: !done });
  if (!touched) return;
  const next = !done && touched[1];
  const said = next
    ? i18next.t('todos.checkedNext', { when: dueText(next) })
    : i18next.t(done ? 'todos.unchecked' : 'todos.checked');
  showToast(said, { undo: () => saveChange(id, { done }) });
}

export async function deleteTodo({ id }) {
  if (!(await saveChange(id, { deleted: true }))) return;
  showToast(i18next.t('todos.deleted'), { undo: () => saveChange(id, { deleted: false }) });
}

export async function moveToDay(todos, date) {
  const moveEach = (dueOf) => Promise.all(todos.map((todo) => saveChange(todo.id, { due: dueOf(todo) })));
  if ((await moveEach(() => date)).every(Boolean))
    showToast(i18next.t('todos.moved'), { undo: () => moveEach(({ due }) => due) });
}
