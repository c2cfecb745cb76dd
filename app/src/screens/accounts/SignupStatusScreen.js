import { signupLookup } from '@portal/rules/accounts/schemas.js';
import { CircleCheck, CircleX, Hourglass } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useLastRequestId, useRequestStatus } from '../../hooks/accounts/useWelcome';
import { useForm } from '../../hooks/useForm';

const LOOKS = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
};

function Status({ request: { status, rejectionReason } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        compact
        {...LOOKS[status]}
        title={t(`accounts.states.${status}`)}
        message={t(`accounts.status.${status}`, { reason: rejectionReason })}
      />
    </Card>
  );
}

function Lookup({ firstId }) {
  const { t } = useTranslation();
  const [id, setId] = useState(firstId);
  const request = useRequestStatus(id);
  const form = useForm({
    schema: signupLookup,
    defaultValues: { id: firstId ?? '' },
    onSubmit: (values) => (values.id === id ? request.refetch() : setId(values.id)),
  });
  const status =
    request.error?.status === 403 ? (
      <Banner tone="warning" message={t('accounts.status.unknown')} />
    ) : (
      <QueryState compact query={request}>
        {(found) => <Status request={found} />}
      </QueryState>
    );
  return (
    <>
      {Boolean(id) && status}
      <TextField
        submits
        selectTextOnFocus
        form={form}
        name="id"
        label={t('accounts.status.id')}
        hint={t('accounts.status.idHint')}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={{ fontSize: 14 }}
      />
      <SubmitButton form={form} variant="secondary" title={t('accounts.status.check')} />
    </>
  );
}

export default function SignupStatusScreen({ navigation, route }) {
  const { t } = useTranslation();
  const last = useLastRequestId();
  const given = signupLookup.safeParse({ id: route.params?.requestId }).data?.id;
  return (
    <Screen
      title={t('accounts.status.title')}
      footer={<Button title={t('accounts.status.toSignIn')} onPress={() => navigation.popTo('SignIn')} />}
    >
      {(given || last.isFetched) && <Lookup firstId={given ?? last.data} />}
    </Screen>
  );
}
