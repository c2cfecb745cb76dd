import { KINDS, signupInput } from '@portal/rules/accounts/schemas.js';
import { useTranslation } from 'react-i18next';
import { LoginIdField } from '../../components/accounts/LoginIdField';
import { NewPasswordField } from '../../components/accounts/NewPasswordField';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { namedOptions } from '../../helpers/accounts';
import { useRequestAccount, useSignupOptions } from '../../hooks/accounts/useWelcome';
import { useForm } from '../../hooks/useForm';

const BLANK = {
  name: '',
  kind: 'employee',
  partnerCompanyId: null,
  departmentId: null,
  phone: '',
  reason: '',
  loginId: '',
  password: '',
};

export default function SignupScreen({ navigation }) {
  const { t } = useTranslation();
  const options = useSignupOptions();
  const requestAccount = useRequestAccount().mutateAsync;
  const form = useForm({
    schema: signupInput,
    defaultValues: BLANK,
    onSubmit: async (request) =>
      navigation.replace('SignupStatus', { requestId: await requestAccount(request) }),
  });
  useLeaveGuard(form);
  const isPartner = form.watch('kind') === 'partner';

  return (
    <Screen
      title={t('accounts.signup.title')}
      footer={<SubmitButton form={form} title={t('accounts.signup.submit')} />}
    >
      <Text color="muted">{t('accounts.signup.intro')}</Text>
      <TextField form={form} name="name" label={t('accounts.yourName')} autoComplete="name" />
      <ChoiceField
        segments
        form={form}
        name="kind"
        label={t('accounts.signup.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`accounts.kinds.${kind}`) }))}
      />
      {isPartner && (
        <ChoiceField
          form={form}
          name="partnerCompanyId"
          label={t('accounts.partnerCompany')}
          empty={t('accounts.signup.noCompanies')}
          query={options}
          options={namedOptions(options.data?.partnerCompanies)}
        />
      )}
      <ChoiceField
        form={form}
        name="departmentId"
        label={t('accounts.department')}
        hint={isPartner && t('accounts.signup.sponsorHint')}
        query={options}
        options={namedOptions(options.data?.departments)}
      />
      <TextField form={form} name="phone" label={t('accounts.phone')} inputMode="tel" autoComplete="tel" />
      <TextField multiline form={form} name="reason" label={t('common.reason')} />
      <LoginIdField form={form} hint={t('accounts.signup.idHint')} />
      <NewPasswordField submits form={form} label={t('accounts.password')} />
      <Button
        variant="link"
        title={t('accounts.status.link')}
        onPress={() => navigation.navigate('SignupStatus')}
      />
    </Screen>
  );
}
