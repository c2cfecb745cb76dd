import { setupInput } from '@portal/rules/accounts/schemas.js';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { setUpCompany } from '../../hooks/accounts/useWelcome';
import { useForm } from '../../hooks/useForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { SectionTitle } from '../SectionTitle';
import { CompanyFields } from './CompanyFields';
import { LoginIdField } from './LoginIdField';
import { NewPasswordField } from './NewPasswordField';

/** Stands in for Sign-in on a server that has no company yet. */
export function SetupForm() {
  const { t } = useTranslation();
  const timeZone = getCalendars()[0]?.timeZone ?? 'UTC';
  const form = useForm({
    schema: setupInput,
    defaultValues: {
      code: '',
      companyName: '',
      timeZone,
      workWeek: [1, 2, 3, 4, 5],
      name: '',
      loginId: '',
      password: '',
    },
    errorFields: { wrong_setup_code: 'code' },
    onSubmit: setUpCompany,
  });
  return (
    <>
      <TextField
        form={form}
        name="code"
        label={t('accounts.setup.code')}
        hint={t('accounts.setup.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <CompanyFields form={form} name="companyName" />
      <SectionTitle title={t('accounts.setup.admin')} style={{ marginTop: 8 }} />
      <TextField form={form} name="name" label={t('accounts.yourName')} autoComplete="name" />
      <LoginIdField form={form} label={t('accounts.setup.loginId')} />
      <NewPasswordField submits form={form} label={t('accounts.password')} />
      <SubmitButton form={form} title={t('accounts.setup.submit')} style={{ marginTop: 12 }} />
    </>
  );
}
