import {
  Archive,
  ArchiveRestore,
  Box,
  Camera,
  ChartLine,
  Ellipsis,
  FileText,
  FileUp,
  Pencil,
  Plus,
  ScanLine,
  Truck,
  Users,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showActions } from '../../components/dialogs';
import { useExportActions } from '../../components/imports/useExportActions';
import { MemberBrowser } from '../../components/production/MemberBrowser';
import { ProjectSummary } from '../../components/production/ProjectSummary';
import { ScreenTiles, useScreenLinks } from '../../components/production/ScreenTiles';
import { joinParts } from '../../helpers/format';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useMemberList } from '../../hooks/production/useMemberList';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useProjectOrListed, useSaveProject } from '../../hooks/production/useProjects';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { showError, showToast } from '../../libs/toast';

// Each opens its screen with `{projectId}`, and shows only to people who have that screen.
const MODEL = { screen: 'Model', icon: Box, label: 'projects.model' };
const TILES = [
  { screen: 'Shipments', icon: Truck, label: 'projects.shipments' },
  { screen: 'Drawings', icon: FileText, label: 'projects.drawings' },
  { screen: 'Photos', icon: Camera, label: 'field.photos' },
];
const OVERVIEW = { screen: 'ProjectOverview', icon: ChartLine, label: 'overview.title' };
const SCAN = { screen: 'Scan', icon: ScanLine, label: 'projects.scan' };
const FILLING = [
  { screen: 'Import', icon: FileUp, label: 'projects.import' },
  { screen: 'MemberForm', icon: Plus, label: 'members.add' },
];
const EDIT = { screen: 'ProjectForm', icon: Pencil, label: 'projects.edit' };
const PEOPLE = { screen: 'ProjectPeople', icon: Users, label: 'projects.people' };

export default function ProjectScreen({ route, navigation }) {
  const { t } = useTranslation();
  const params = { projectId: route.params.projectId };
  const store = useProjectStore(params.projectId);
  const list = useMemberList(store);
  const save = useSaveProject(params.projectId);
  const project = useProjectOrListed(store, params.projectId);
  const { manageProduction } = useAbilities();
  const can = useProjectAbilities(project);
  const hasMembers = project?.memberTotal > 0;
  const [scan] = useScreenLinks([hasMembers && SCAN], params);
  const filling = useScreenLinks(can.manageProduction ? FILLING : [], params);
  const others = useScreenLinks(
    [hasMembers && OVERVIEW, can.manageProduction && EDIT, project && PEOPLE],
    params,
  );
  const exporting = useExportActions(project);

  async function setArchived(archived) {
    await save.mutateAsync({ archived });
    const undo = archived ? () => setArchived(false) : undefined;
    showToast(t(archived ? 'projects.archivedToast' : 'projects.restoredToast'), { undo });
  }
  const archiving = manageProduction &&
    project && {
      icon: project.archivedAt ? ArchiveRestore : Archive,
      label: t(project.archivedAt ? 'projects.restore' : 'projects.archive'),
      onPress: () => setArchived(!project.archivedAt).catch(showError),
    };
  const menu = [...filling, ...others, ...exporting, archiving].filter(Boolean);

  const intro = project && (
    <>
      {project.archivedAt && (
        <Banner icon={Archive} message={t('projects.archivedHint')} action={archiving || undefined} />
      )}
      {hasMembers && (
        <ProjectSummary
          totals={project}
          members={store.members}
          today={list.today}
          stage={list.filter.stage}
          onStage={(stage) => list.changeFilter({ stage })}
          onOpen={() => navigation.navigate(OVERVIEW.screen, params)}
        />
      )}
      <ScreenTiles links={[project.modelFileKey && MODEL, ...TILES]} params={params} />
    </>
  );
  const whenNoMembers = {
    icon: Box,
    title: t('members.noneYet'),
    message: t(filling.length > 0 ? 'members.noneYetHint' : 'members.noneYetWait'),
    children: filling.map(({ label, ...button }, at) => (
      <Button key={label} title={label} variant={at === 0 ? 'primary' : 'secondary'} {...button} />
    )),
  };

  return (
    <MemberBrowser
      {...{ store, list, intro, whenNoMembers }}
      title={project?.name ?? t('projects.one')}
      subtitle={project && joinParts(project.code, project.client)}
      actions={[
        scan,
        menu.length > 0 && {
          icon: Ellipsis,
          label: t('common.options'),
          onPress: () => showActions({ title: project.name, actions: menu }),
        },
      ]}
    />
  );
}
