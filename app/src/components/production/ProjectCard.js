import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { StyleSheet, View } from 'react-native';
import { formatWeight, joinParts } from '../../helpers/format';
import { useProjectWithUnsent } from '../../hooks/production/useProjects';
import { Card } from '../Card';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { SchedulePill } from './SchedulePill';
import { StageBar } from './StageBar';

export function shippedLine({ memberShipped, memberTotal, totalWeightKg }) {
  if (memberTotal === 0) return i18next.t('members.noneYet');
  const shipped = i18next.t('projects.shippedOf', { done: memberShipped, total: memberTotal });
  return joinParts(shipped, totalWeightKg > 0 && formatWeight(totalWeightKg));
}

/** A project in a list. It opens the project. */
export function ProjectCard({ project: listed }) {
  const navigation = useNavigation();
  const project = useProjectWithUnsent(listed);
  return (
    <Card onPress={() => navigation.navigate('Project', { projectId: project.id })}>
      <Inline spread gap="md">
        <View style={styles.texts}>
          <Text variant="strong">{project.name}</Text>
          <Text variant="caption">{joinParts(project.code, project.client)}</Text>
        </View>
        <Text variant="title">{project.progress}%</Text>
      </Inline>
      <StageBar counts={project.stageCounts} />
      <Inline spread wrap style={styles.foot}>
        <Text variant="caption">{shippedLine(project)}</Text>
        <SchedulePill totals={project} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, foot: { minHeight: 24 } });
