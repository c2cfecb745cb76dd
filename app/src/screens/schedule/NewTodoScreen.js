import { calendarDate } from '@portal/rules/schedule/events.js';
import { BLANK_TODO, LONGEST_TODO, newTodoSchema } from '@portal/rules/schedule/todos.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TodoFields } from '../../components/schedule/TodoFields';
import { Screen } from '../../components/Screen';
import { addTodo } from '../../hooks/schedule/useTodos';
import { useForm } from '../../hooks/useForm';
import { openLink } from '../../libs/links';
import { showToast } from '../../libs/toast';

/** Takes `due`, and `from` with `label` for a to-do that links back to something. */
export default function NewTodoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { due, from, label = '' } = route.params ?? {};
  const title = label.slice(0, LONGEST_TODO.title);
  const link = newTodoSchema.shape.link.safeParse({ path: from, label: title }).data ?? null;

  const form = useForm({
    schema: newTodoSchema,
    draftKey: `new-todo${link?.path ?? ''}`,
    defaultValues: { ...BLANK_TODO, title, link, due: calendarDate.safeParse(due).data ?? null },
    async onSubmit(fields) {
      const { id } = await addTodo(fields);
      navigation.goBack();
      showToast(t('todos.added'), {
        action: { label: t('todos.open'), onPress: () => openLink(`/todos/${id}`) },
      });
    },
  });
  const todo = useWatch({ control: form.control });

  function change(changes) {
    const fields = typeof changes === 'function' ? changes(form.getValues()) : changes;
    for (const [name, value] of Object.entries(fields)) form.setValue(name, value, { shouldDirty: true });
  }

  return (
    <Screen
      title={t('todos.new')}
      footer={<SubmitButton form={form} title={t('common.add')} disabled={!todo.title.trim()} />}
    >
      <DraftNote form={form} />
      <TodoFields autoFocus={!link} todo={todo} delayMs={0} onChange={change} />
    </Screen>
  );
}
