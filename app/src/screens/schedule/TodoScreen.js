import { Check, RotateCcw, Trash2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState, Unavailable } from '../../components/QueryState';
import { deleteTodo, saveChange, toggleDone } from '../../components/schedule/todoActions';
import { TodoFields } from '../../components/schedule/TodoFields';
import { Screen } from '../../components/Screen';
import { useTodos } from '../../hooks/schedule/useTodos';

const TYPING_PAUSE_MS = 700;

/** Every change is saved as it is made. */
export default function TodoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { todos, query } = useTodos();
  const todo = todos.find(({ id }) => id === route.params.todoId);

  function leaveAfter(action) {
    navigation.goBack();
    action(todo);
  }

  if (!todo) {
    return (
      <Screen title={t('todos.one')}>
        <QueryState query={query}>
          <Unavailable />
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('todos.one')}
      actions={[{ icon: Trash2, label: t('common.delete'), onPress: () => leaveAfter(deleteTodo) }]}
      footer={
        <Button
          variant={todo.done ? 'neutral' : 'secondary'}
          icon={todo.done ? RotateCcw : Check}
          title={t(todo.done ? 'todos.uncheck' : 'todos.check')}
          onPress={() => leaveAfter(toggleDone)}
        />
      }
    >
      <TodoFields
        key={todo.id}
        todo={todo}
        delayMs={TYPING_PAUSE_MS}
        onChange={(changes) => saveChange(todo.id, changes)}
      />
    </Screen>
  );
}
