import { FileUp, QrCode, UserPlus, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/accounts/PersonParts';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/ChipBar';
import { showActions } from '../../components/dialogs';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { usePeople } from '../../hooks/accounts/usePeople';
import { useHasScreen } from '../../hooks/useScreens';

const FILTERS = {
  all: {},
  employees: { kind: 'employee' },
  partners: { kind: 'partner' },
  approvers: { role: 'approval.admin' },
  disabled: { status: 'disabled' },
};

export default function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { departmentId, partnerCompanyId, title } = route.params ?? {};
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const people = usePeople({ search, departmentId, partnerCompanyId, ...FILTERS[filter] });
  const canImport = useHasScreen('StaffImport');

  const offerWays = () =>
    showActions({
      title: t('accounts.people.add'),
      actions: [
        {
          icon: QrCode,
          label: t('accounts.people.invite'),
          hint: t('accounts.people.inviteHint'),
          onPress: () => navigation.navigate('ConnectPhone'),
        },
        canImport && {
          icon: FileUp,
          label: t('accounts.staff.title'),
          hint: t('accounts.staff.menuHint'),
          onPress: () => navigation.navigate('StaffImport'),
        },
      ],
    });

  const top = (
    <>
      <SearchBox value={search} onChangeText={setSearch} placeholder={t('accounts.people.search')} />
      <ChipBar
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`accounts.people.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      title={t('accounts.people.title')}
      subtitle={title}
      scroll={false}
      top={top}
      footer={<Button icon={UserPlus} title={t('accounts.people.add')} onPress={offerWays} />}
    >
      <QueryList
        grouped
        query={people}
        empty={{ icon: Users, title: t('accounts.people.empty'), message: t('accounts.people.emptyHint') }}
        renderItem={({ item }) => (
          <PersonRow person={item} onPress={() => navigation.navigate('Person', { userId: item.id })} />
        )}
      />
    </Screen>
  );
}
