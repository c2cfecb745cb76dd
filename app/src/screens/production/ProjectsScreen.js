import { searchKey } from '@portal/rules/production/marks.js';
import { Archive, Factory, Plus, ScanLine, SearchX, Truck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MarkResults } from '../../components/production/MarkResults';
import { ProjectCard } from '../../components/production/ProjectCard';
import { useScreenLinks } from '../../components/production/ScreenTiles';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useMarkSearch } from '../../hooks/production/useMembers';
import { useProjects } from '../../hooks/production/useProjects';

// Each opens its screen across all projects, and shows only to people who have that screen.
const SCAN = { screen: 'Scan', icon: ScanLine, label: 'projects.scan' };
const SHIPMENTS = { screen: 'Shipments', icon: Truck, label: 'projects.shipments' };
const CREATE = { screen: 'ProjectForm', icon: Plus, label: 'projects.create' };

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [withArchived, setWithArchived] = useState(false);
  const current = useProjects();
  const archived = useProjects({ archived: true });
  const marks = useMarkSearch(search);
  const [create] = useScreenLinks([CREATE], {});
  const links = useScreenLinks(current.data?.length > 0 ? [SHIPMENTS, SCAN] : [], {});

  const key = searchKey(search);
  const listed = [...(current.data ?? []), ...((withArchived || key) && archived.data ? archived.data : [])];
  // A project that has just been archived is in both lists for a moment.
  const projects = [...new Map(listed.map((project) => [project.id, project])).values()].filter(
    ({ code, name, client }) => [code, name, client].some((text) => searchKey(text).includes(key)),
  );

  const noProjects = {
    icon: Factory,
    title: t('projects.none'),
    message: t(create ? 'projects.noneCreate' : 'projects.noneAsk'),
    action: create,
  };
  const noMatches = marks.data?.marks.length === 0 && {
    icon: SearchX,
    tone: 'neutral',
    title: t('common.noMatches'),
    message: marks.data.deviceOnly ? t('projects.deviceOnly') : undefined,
  };
  const archiveButton = archived.data?.length > 0 && (
    <Button
      variant="link"
      icon={Archive}
      title={
        withArchived
          ? t('projects.hideArchived')
          : t('projects.showArchived', { count: archived.data.length })
      }
      onPress={() => setWithArchived(!withArchived)}
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('projects.title')}
      actions={[...links, create]}
      top={
        listed.length + search.length > 0 && (
          <SearchBox placeholder={t('projects.search')} value={search} onChangeText={setSearch} />
        )
      }
    >
      <QueryList
        query={current}
        items={projects}
        renderItem={({ item }) => <ProjectCard project={item} />}
        empty={key ? noMatches : noProjects}
        footer={key ? <MarkResults query={marks} /> : archiveButton}
      />
    </Screen>
  );
}
