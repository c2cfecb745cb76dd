import { Box } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ModelWorkspace } from '../../components/model/ModelWorkspace';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useHasScreen } from '../../hooks/useScreens';

export default function ModelScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { projectId } = params;
  const store = useProjectStore(projectId);
  const canImport = useHasScreen('Import') && !store.project?.archivedAt;
  if (store.project?.modelFileKey) return <ModelWorkspace store={store} params={params} />;

  const importing = {
    label: t('model.none.import'),
    onPress: () => navigation.navigate('Import', { projectId }),
  };
  return (
    <Screen title={t('model.title')} subtitle={store.project?.name}>
      <QueryState query={store}>
        <EmptyState
          icon={Box}
          title={t('model.none.title')}
          message={t('model.none.message')}
          action={canImport && importing}
        />
      </QueryState>
    </Screen>
  );
}
