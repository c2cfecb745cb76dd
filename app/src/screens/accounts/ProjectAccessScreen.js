import { FolderLock } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useGrantableProjects } from '../../hooks/accounts/usePeople';

export default function ProjectAccessScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const projects = useGrantableProjects();
  const found = (projects.data ?? []).filter(({ code, name }) =>
    `${code} ${name}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Screen
      title={t('accounts.project.title')}
      scroll={false}
      top={<SearchBox value={search} onChangeText={setSearch} />}
    >
      <QueryList
        grouped
        query={projects}
        items={found}
        empty={{ icon: FolderLock, title: search ? t('common.noMatches') : t('accounts.access.noProjects') }}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={item.code}
            onPress={() => navigation.navigate('ProjectPeople', { projectId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
