import { editObstacle } from '@portal/rules/accounts/roles.js';
import { UserMinus, UserPlus, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/accounts/PersonParts';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { affiliationOf } from '../../helpers/accounts';
import { errorText } from '../../helpers/errors';
import { joinParts } from '../../helpers/format';
import { useChangeProjectPeople, useGrantableProjects, usePeople } from '../../hooks/accounts/usePeople';
import { useSession } from '../../hooks/accounts/useSession';
import { showError, showToast } from '../../libs/toast';

function AddPeopleSheet({ projectId, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState([]);
  const people = usePeople({ search, status: 'active', limit: 200 });
  const change = useChangeProjectPeople();
  const addable = people.items.filter(
    (person) => !person.projectIds.includes(projectId) && !editObstacle(user, person),
  );
  const footer = (
    <>
      {change.error && (
        <Text role="alert" color="danger">
          {errorText(change.error)}
        </Text>
      )}
      <Button
        title={t('accounts.project.addCount', { count: chosen.length })}
        disabled={chosen.length === 0}
        loading={change.isPending}
        onPress={() => change.mutate({ projectId, add: chosen }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <ChoiceSheet
      multiple
      title={t('accounts.people.add')}
      query={people}
      options={addable.map((person) => ({
        value: person.id,
        label: person.name,
        hint: joinParts(person.loginId, affiliationOf(person)),
      }))}
      value={chosen}
      footer={footer}
      onSearch={setSearch}
      onChange={setChosen}
      onClose={onClose}
    />
  );
}

export default function ProjectPeopleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { user } = useSession();
  const [adding, setAdding] = useState(false);
  const project = useGrantableProjects().data?.find(({ id }) => id === projectId);
  const people = usePeople({ projectId });
  const change = useChangeProjectPeople();

  async function takeOff({ id, name }) {
    await change.mutateAsync({ projectId, remove: [id] });
    showToast(t('accounts.project.removed', { name }), {
      undo: () => change.mutateAsync({ projectId, add: [id] }),
    });
  }

  const renderPerson = ({ item }) => (
    <PersonRow
      person={item}
      onPress={() => navigation.navigate('Person', { userId: item.id })}
      after={
        project &&
        !editObstacle(user, item) && (
          <IconButton
            icon={UserMinus}
            color="danger"
            label={t('accounts.project.remove', { name: item.name })}
            onPress={() => takeOff(item).catch(showError)}
          />
        )
      }
    >
      {project && item.kind === 'partner' && !project.partnerCompanyIds.includes(item.partnerCompanyId) && (
        <Text variant="caption" color="danger">
          {t('accounts.access.notListed')}
        </Text>
      )}
    </PersonRow>
  );

  return (
    <Screen
      title={t('accounts.project.people')}
      subtitle={project?.name}
      scroll={false}
      footer={
        project && <Button icon={UserPlus} title={t('accounts.people.add')} onPress={() => setAdding(true)} />
      }
    >
      <QueryList
        grouped
        query={people}
        empty={{ icon: Users, title: t('accounts.project.empty') }}
        renderItem={renderPerson}
      />
      {adding && <AddPeopleSheet projectId={projectId} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
