import { CloudCheck, RefreshCw } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EntryCard } from '../../components/outbox/EntryCard';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { showError } from '../../libs/toast';
import { checkServer } from '../../sync/connection';
import { blockedByStuck, dependantsOf, isStuck } from '../../sync/outbox/order';
import { retryEntry } from '../../sync/outbox/outbox';

export default function WaitingUploadsScreen() {
  const { t } = useTranslation();
  const entries = useOutboxEntries().filter((entry) => entry.status !== 'sent');
  const blocked = blockedByStuck(entries);
  const due = entries.filter(
    (entry) => entry.status === 'failed' || (entry.status === 'waiting' && entry.retries > 0),
  );

  async function sendNow() {
    await Promise.all(due.map((entry) => retryEntry(entry.id)));
    if (!(await checkServer())) showError({ code: 'network' });
  }

  return (
    <Screen
      scroll={false}
      title={t('outbox.title')}
      footer={
        entries.some((entry) => entry.status !== 'refused' && !blocked.has(entry.id)) && (
          <Button icon={RefreshCw} title={t('outbox.sendNow')} onPress={() => sendNow().catch(showError)} />
        )
      }
    >
      <QueryList
        items={[...entries.filter(isStuck), ...entries.filter((entry) => !isStuck(entry))]}
        renderItem={({ item }) => (
          <EntryCard
            entry={item}
            blocked={blocked.has(item.id)}
            dependants={dependantsOf(entries, [item.id]).length}
          />
        )}
        header={entries.length > 0 && <Text variant="caption">{t('outbox.intro')}</Text>}
        empty={{
          icon: CloudCheck,
          tone: 'success',
          title: t('outbox.allSent'),
          message: t('outbox.allSentHint'),
        }}
      />
    </Screen>
  );
}
