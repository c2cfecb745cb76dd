import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatBytes } from '../../helpers/format';
import { useRemoveDownloads, useStoredBytes } from '../../hooks/accounts/useAccount';
import { showError, showToast } from '../../libs/toast';

export default function StorageScreen() {
  const { t } = useTranslation();
  const stored = useStoredBytes();
  const remove = useRemoveDownloads();

  async function ask() {
    const question = { title: t('accounts.storage.question'), message: t('accounts.storage.warning') };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), danger: true })) {
      remove.mutate(undefined, {
        onSuccess: () => showToast(t('accounts.storage.removed')),
        onError: showError,
      });
    }
  }

  return (
    <Screen
      title={t('accounts.storage.title')}
      footer={
        <Button
          variant="danger"
          title={t('accounts.storage.remove')}
          loading={remove.isPending}
          onPress={ask}
        />
      }
    >
      <Card>
        <QueryState compact query={stored}>
          {(bytes) => <Text variant="display">{formatBytes(bytes)}</Text>}
        </QueryState>
        <Text color="muted">{t('accounts.storage.about')}</Text>
      </Card>
    </Screen>
  );
}
