import { Camera } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PhotoRow } from '../../components/field/PhotoRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { usePhotos } from '../../hooks/field/useRecords';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useProjectStore } from '../../hooks/production/useProjectStore';

export default function PhotosScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { project } = useProjectStore(projectId);
  const { writeField } = useProjectAbilities(project);
  const add = () => navigation.navigate('AddPhoto', { projectId });
  return (
    <Screen
      scroll={false}
      title={t('field.photos')}
      subtitle={project?.name}
      footer={writeField && <Button icon={Camera} title={t('members.addPhoto')} onPress={add} />}
    >
      <QueryList
        grouped
        query={usePhotos(projectId)}
        renderItem={({ item }) => <PhotoRow photo={item} withMark />}
        empty={{ icon: Camera, title: t('field.noPhotos'), message: t('field.noPhotosHint') }}
      />
    </Screen>
  );
}
