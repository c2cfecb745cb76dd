import { resetObstacle } from '@portal/rules/accounts/roles.js';
import { CalendarDays, KeyRound, UserCheck, UserX } from 'lucide-react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../helpers/format';
import { useChangePerson, useResetCode } from '../../hooks/accounts/usePeople';
import { useSession } from '../../hooks/accounts/useSession';
import { useHasScreen } from '../../hooks/useScreens';
import { showError, showToast } from '../../libs/toast';
import { Button } from '../Button';
import { confirm } from '../dialogs';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

function CodeSheet({ issued: { code, loginId, expiresAt }, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('accounts.code.label')}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={onClose} />}
    >
      <Text selectable variant="display" align="center">
        {code}
      </Text>
      <Text color="muted">
        {t('accounts.person.codeHint', { loginId, until: formatDateTime(expiresAt) })}
      </Text>
    </Sheet>
  );
}

/** What an admin can do to an account that they may edit. */
export function PersonActions({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const hasLeave = useHasScreen('LeaveBalance') && person.kind === 'employee';
  const reset = useResetCode();
  const change = useChangePerson();
  const { id, name } = person;
  const active = person.status === 'active';
  const setStatus = (status, message) =>
    change.mutate({ id, status }, { onSuccess: () => showToast(message), onError: showError });

  async function askReset() {
    const question = {
      title: t('accounts.person.resetQuestion', { name }),
      message: t('accounts.person.resetWarning'),
    };
    if (await confirm({ ...question, confirmLabel: t('accounts.person.issueCode') }))
      reset.mutate(id, { onError: showError });
  }

  async function askDisable() {
    const question = {
      title: t('accounts.person.disableQuestion', { name }),
      message: t('accounts.person.disableWarning'),
    };
    if (await confirm({ ...question, confirmLabel: t('accounts.person.disable'), danger: true })) {
      setStatus('disabled', t('accounts.person.disabled'));
    }
  }

  return (
    <>
      <RowGroup label={t('accounts.account.title')}>
        {hasLeave && (
          <Row
            icon={CalendarDays}
            tone="success"
            title={t('accounts.person.leave')}
            onPress={() => navigation.navigate('LeaveBalance', { userId: id })}
          />
        )}
        {active && !resetObstacle(user, person) && (
          <Row
            icon={KeyRound}
            tone="info"
            title={t('accounts.person.reset')}
            subtitle={t('accounts.person.resetHint')}
            onPress={askReset}
          />
        )}
        {active && id !== user.id && (
          <Row
            danger
            icon={UserX}
            title={t('accounts.person.disable')}
            chevron={false}
            onPress={askDisable}
          />
        )}
        {!active && (
          <Row
            icon={UserCheck}
            tone="success"
            title={t('accounts.person.enable')}
            chevron={false}
            onPress={() => setStatus('active', t('accounts.person.enabled'))}
          />
        )}
      </RowGroup>
      {reset.data && <CodeSheet issued={reset.data} onClose={reset.reset} />}
    </>
  );
}
