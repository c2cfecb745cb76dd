import { FileText, FileUp } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DrawingRow } from '../../components/field/DrawingRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useDrawings } from '../../hooks/field/useDrawings';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useDebounced } from '../../hooks/useDebounced';

export default function DrawingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { project } = useProjectStore(projectId);
  const { manageProduction } = useProjectAbilities(project);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim(), 200) || undefined;
  const list = useDrawings(projectId, { q });
  const upload = () => navigation.navigate('UploadDrawings', { projectId });
  const none = { title: t('field.noDrawings'), message: t('field.noDrawingsHint') };

  return (
    <Screen
      scroll={false}
      title={t('projects.drawings')}
      subtitle={project?.name}
      top={
        <SearchBox
          value={search}
          onChangeText={setSearch}
          placeholder={t('field.drawingNo')}
          maxLength={200}
        />
      }
      footer={manageProduction && <Button icon={FileUp} title={t('field.uploadDrawings')} onPress={upload} />}
    >
      <QueryList
        grouped
        query={list}
        header={list.deviceOnly && <Banner message={t('field.openedOnly')} />}
        renderItem={({ item }) => <DrawingRow drawing={item} />}
        empty={{ icon: FileText, ...(q ? { title: t('common.noMatches') } : none) }}
      />
    </Screen>
  );
}
