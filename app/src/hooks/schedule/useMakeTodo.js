import { useNavigation } from '@react-navigation/native';
import { ListPlus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

/** An entry for an action sheet or a header that makes a to-do linking back to `path`, named `label`. */
export function useMakeTodo({ path, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: ListPlus,
    label: t('todos.make'),
    onPress: () => navigation.navigate('NewTodo', { from: path, label }),
  };
}
