import { PRESETS } from '@portal/rules/accounts/roles.js';
import { accessInput } from '@portal/rules/accounts/schemas.js';
import { useTranslation } from 'react-i18next';
import { AccessFields } from '../../components/accounts/AccessFields';
import { PersonCard } from '../../components/accounts/PersonParts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { askReason } from '../../components/dialogs';
import { FormError } from '../../components/form/FormError';
import { Inline } from '../../components/Inline';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useApproveSignup, useRejectSignup, useSignup } from '../../hooks/accounts/useSignups';
import { useForm } from '../../hooks/useForm';
import { showError, showToast } from '../../libs/toast';

function Applicant({ request }) {
  const { t } = useTranslation();
  return (
    <PersonCard person={request}>
      <Text selectable>{request.reason}</Text>
      <Text selectable variant="caption">
        {joinParts(t(`accounts.kinds.${request.kind}`), request.phone, formatDateTime(request.createdAt))}
      </Text>
    </PersonCard>
  );
}

function Waiting({ request, navigation }) {
  const { t } = useTranslation();
  const approve = useApproveSignup();
  const reject = useRejectSignup();
  const { id, name } = request;

  function finish(message) {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useForm({
    schema: accessInput,
    defaultValues: { roles: PRESETS[request.kind], projectIds: [], administeredDepartmentIds: [] },
    onSubmit: (access) =>
      approve.mutateAsync({ id, ...access }).then(() => finish(t('accounts.review.approved', { name }))),
  });

  async function askReject(initial) {
    const reason = await askReason({
      title: t('accounts.review.rejectQuestion', { name }),
      message: t('accounts.review.rejectHint'),
      confirmLabel: t('accounts.review.reject'),
      danger: true,
      initial,
    });
    if (reason)
      await reject.mutateAsync({ id, reason }).then(() => finish(t('accounts.review.rejected')), showError);
  }

  const footer = (
    <>
      <FormError form={form} />
      <Inline>
        <Button
          variant="danger"
          title={t('accounts.review.reject')}
          loading={reject.isPending}
          onPress={() => askReject(reject.variables?.reason)}
        />
        <Button grow title={t('accounts.review.approve')} loading={form.submitting} onPress={form.submit} />
      </Inline>
    </>
  );

  return (
    <Screen title={t('accounts.review.title')} footer={footer}>
      <Applicant request={request} />
      <AccessFields form={form} person={request} />
    </Screen>
  );
}

function Reviewed({ request, navigation }) {
  const { t } = useTranslation();
  const approved = request.status === 'approved';
  const openPerson = () => navigation.navigate('Person', { userId: request.userId });
  return (
    <Screen
      title={t('accounts.review.title')}
      footer={
        approved && (
          <Button variant="secondary" title={t('accounts.review.openPerson')} onPress={openPerson} />
        )
      }
    >
      <Applicant request={request} />
      <Banner
        tone={approved ? 'success' : 'neutral'}
        title={joinParts(request.reviewerName, formatDateTime(request.reviewedAt))}
        message={request.rejectionReason}
      />
    </Screen>
  );
}

export default function SignupReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useSignup(route.params.requestId);
  const Stage = query.data?.status === 'pending' ? Waiting : Reviewed;
  return (
    <LoadedScreen query={query} title={t('accounts.review.title')}>
      {(request) => <Stage request={request} navigation={navigation} />}
    </LoadedScreen>
  );
}
