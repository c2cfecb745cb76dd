import { UserPlus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { affiliationOf } from '../../helpers/accounts';
import { formatAgo, joinParts } from '../../helpers/format';
import { useSignups } from '../../hooks/accounts/useSignups';

const STATUSES = ['pending', 'approved', 'rejected'];

export default function SignupsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
  const requests = useSignups(status);
  const options = STATUSES.map((value) => ({ value, label: t(`accounts.signups.${value}`) }));
  return (
    <Screen
      title={t('accounts.signups.title')}
      scroll={false}
      top={<Segments options={options} value={status} onChange={setStatus} />}
    >
      <QueryList
        grouped
        query={requests}
        empty={{
          icon: UserPlus,
          title: status === 'pending' ? t('accounts.signups.noneWaiting') : t('accounts.signups.none'),
          message: t('accounts.signups.emptyHint'),
        }}
        renderItem={({ item }) => (
          <Row
            start={<Avatar name={item.name} />}
            title={item.name}
            subtitle={joinParts(affiliationOf(item), formatAgo(item.createdAt))}
            onPress={() => navigation.navigate('SignupReview', { requestId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
