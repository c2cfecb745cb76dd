import { useTranslation } from 'react-i18next';
import { useHasScreen } from '../../../hooks/useScreens';
import { openLink } from '../../../libs/links';
import { Card } from '../../Card';
import { ProjectCard } from '../../production/ProjectCard';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';

export function ProjectsSection({ home }) {
  const { t } = useTranslation();
  if (!useHasScreen('Production')) return null;
  return (
    <>
      <SectionTitle
        title={t('home.production')}
        link={{ label: t('home.allProjects'), onPress: () => openLink('/production') }}
      />
      {home.projects.length === 0 && (
        <Card>
          <Text color="muted">{t('home.noProjects')}</Text>
        </Card>
      )}
      {home.projects.map((project) => (
        <ProjectCard key={project.id} project={project} />
      ))}
    </>
  );
}
