import { editObstacle } from '@portal/rules/accounts/roles.js';
import { Lock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { PersonActions } from '../../components/accounts/PersonActions';
import { PersonCard, PillSection, RolesSection } from '../../components/accounts/PersonParts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { lockEndTime } from '../../helpers/accounts';
import { formatAgo, joinParts } from '../../helpers/format';
import { useUnits } from '../../hooks/accounts/useOrganisation';
import { useGrantableProjects, usePerson, useUnlockPerson } from '../../hooks/accounts/usePeople';
import { useSession } from '../../hooks/accounts/useSession';
import { showError } from '../../libs/toast';

const namesAmong = (list = [], ids) => list.filter(({ id }) => ids.includes(id)).map(({ name }) => name);

function Person({ person, onEdit, onRefresh }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const unlock = useUnlockPerson();
  const projects = namesAmong(useGrantableProjects().data, person.projectIds);
  const administered = namesAmong(useUnits('departments').data, person.administeredDepartmentIds);
  const unnamed = person.projectIds.length - projects.length;
  const obstacle = editObstacle(user, person);
  const unlockAction = {
    label: t('accounts.person.unlock'),
    onPress: () => unlock.mutate(person.id, { onError: showError }),
  };

  return (
    <Screen
      title={person.name}
      onRefresh={onRefresh}
      footer={!obstacle && <Button title={t('accounts.person.edit')} onPress={onEdit} />}
    >
      <PersonCard person={person}>
        <Text selectable variant="caption">
          {joinParts(
            person.phone,
            person.lastSeenAt
              ? t('accounts.person.lastSeen', { when: formatAgo(person.lastSeenAt) })
              : t('accounts.person.notSignedIn'),
          )}
        </Text>
      </PersonCard>
      {person.lockedUntil && (
        <Banner
          tone="danger"
          icon={Lock}
          message={t('accounts.person.lockedUntil', { time: lockEndTime(person.lockedUntil) })}
          action={!obstacle && unlockAction}
        />
      )}
      <RolesSection roles={person.roles} />
      <PillSection
        title={t('accounts.access.projects')}
        labels={unnamed > 0 ? [...projects, t('accounts.access.moreProjects', { count: unnamed })] : projects}
        none={t('accounts.access.noneAssigned')}
        tone="info"
      />
      {administered.length > 0 && <PillSection title={t('accounts.access.adminOf')} labels={administered} />}
      {obstacle ? (
        <Banner tone="neutral" message={t(`errors.${obstacle}`)} />
      ) : (
        <PersonActions person={person} />
      )}
    </Screen>
  );
}

export default function PersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = usePerson(userId);
  return (
    <LoadedScreen query={query} title={t('accounts.people.title')}>
      {(person) => (
        <Person
          person={person}
          onRefresh={query.refetch}
          onEdit={() => navigation.navigate('EditPerson', { userId })}
        />
      )}
    </LoadedScreen>
  );
}
