import { FileUp, LogIn, ScrollText, ShieldCheck, TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/ChipBar';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { auditActionText, auditDetailsText } from '../../helpers/auditText';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useAuditLog } from '../../hooks/accounts/useOrganisation';

const GROUPS = {
  signIns: { icon: LogIn, tone: 'info' },
  access: { icon: ShieldCheck, tone: 'accent' },
  imports: { icon: FileUp, tone: 'success' },
  overrides: { icon: TriangleAlert, tone: 'warning' },
};

function renderLine({ item: { group, action, subject, details, actorName, at } }) {
  const about = auditDetailsText(details);
  return (
    <Row
      {...GROUPS[group]}
      danger={action.endsWith('refused')}
      title={joinParts(auditActionText(action), subject)}
      subtitle={joinParts(actorName, formatDateTime(at))}
    >
      {Boolean(about) && (
        <Text variant="caption" color="text">
          {about}
        </Text>
      )}
    </Row>
  );
}

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState();
  const lines = useAuditLog({ search, group });
  const groups = Object.keys(GROUPS).map((value) => ({ value, label: t(`accounts.audit.groups.${value}`) }));
  const top = (
    <>
      <SearchBox value={search} onChangeText={setSearch} placeholder={t('accounts.audit.search')} />
      <ChipBar options={[{ label: t('common.all') }, ...groups]} value={group} onChange={setGroup} />
    </>
  );
  return (
    <Screen title={t('accounts.audit.title')} scroll={false} top={top}>
      <QueryList
        grouped
        query={lines}
        empty={{ icon: ScrollText, title: t('accounts.audit.empty') }}
        renderItem={renderLine}
      />
    </Screen>
  );
}
